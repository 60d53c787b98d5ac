import type { PinHasher } from '../../shared/services/PinHasher';

/** Has no look-alike characters. Its length divides 256, so each character is equally likely. */
const ALPHABET = '3479ACDEHJKMPTWX';

export const RECOVERY_CODE_LENGTH = 12;

export const createRecoveryCode = (pinHasher: PinHasher): string =>
  Array.from(pinHasher.createRandomBytes(RECOVERY_CODE_LENGTH), byte =>
    ALPHABET.charAt(byte % ALPHABET.length),
  ).join('');

/** Returns groups of four characters: `ACDE-3479-HJKM`. */
export const formatRecoveryCode = (code: string): string => code.replace(/(.{4})(?=.)/g, '$1-');

/** Ignores case, spaces and dashes of any kind. */
export const normaliseRecoveryCode = (text: string): string =>
  text.toUpperCase().replace(/[^A-Z\d]/g, '');
