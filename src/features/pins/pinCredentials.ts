import { z } from 'zod';

import type { PinHasher } from '../../shared/services/PinHasher';
import { i18n } from '../localisation/i18n';
import type { Member } from '../members/memberSchema';
import { parseInput } from '../persistence/ChangeError';
import { normaliseRecoveryCode, RECOVERY_CODE_LENGTH } from './recoveryCode';

export const PIN_LENGTH = 4;

export const recoveryCodeSchema = z
  .string()
  .overwrite(normaliseRecoveryCode)
  .length(
    RECOVERY_CODE_LENGTH,
    i18n.t('pins:recovery.wrongLength', { length: RECOVERY_CODE_LENGTH }),
  );

const pinCredentialsSchema = z.object({
  pin: z.string().length(PIN_LENGTH).regex(/^\d+$/),
  recoveryCode: recoveryCodeSchema,
});

/** Plain text, which only components and thunk arguments hold. Never put it in an action. */
export type PinCredentials = z.infer<typeof pinCredentialsSchema>;

type PinHashes = Pick<Member, 'pinHash' | 'recoveryCodeHash'>;

/** Null `credentials` give the hashes of a member without a PIN. */
export const hashCredentials = async (
  credentials: PinCredentials | null,
  pinHasher: PinHasher,
): Promise<PinHashes> => {
  if (!credentials) {
    return { pinHash: null, recoveryCodeHash: null };
  }
  const { pin, recoveryCode } = parseInput(pinCredentialsSchema, credentials);
  const [pinHash, recoveryCodeHash] = await Promise.all([
    pinHasher.hashSecret(pin),
    pinHasher.hashSecret(recoveryCode),
  ]);
  return { pinHash, recoveryCodeHash };
};
