import { z } from 'zod';

import { getYear, type LocalDate } from '../../shared/time/localDate';
import { instantSchema } from '../../shared/time/schemas';
import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  idSchema,
} from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const MEMBER_ROLES = ['parent', 'child'] as const;
export const MAX_MEMBER_NAME_LENGTH = 40;

const MIN_BIRTH_YEAR = 1900;

export const memberInputSchema = z.object({
  name: createRequiredTextSchema(MAX_MEMBER_NAME_LENGTH, i18n.t('errors:field.memberName')),
  role: z.enum(MEMBER_ROLES),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  birthYear: createWholeNumberSchema(MIN_BIRTH_YEAR, 2999).nullable().default(null),
});

export const memberSchema = z.object({
  id: idSchema,
  ...memberInputSchema.shape,
  pinHash: z.string().nullable().default(null),
  recoveryCodeHash: z.string().nullable().default(null),
  createdAt: instantSchema,
});

/** Applies on entry only, so that a wrong clock cannot make stored members invalid. */
export const createBirthYearSchema = (today: LocalDate): z.ZodNullable<z.ZodInt> => {
  const message = i18n.t('errors:field.birthYear', { min: MIN_BIRTH_YEAR, max: getYear(today) });
  return z.int(message).min(MIN_BIRTH_YEAR, message).max(getYear(today), message).nullable();
};

export const createMemberInputSchema = (today: LocalDate): z.ZodType<MemberInput> =>
  memberInputSchema.extend({ birthYear: createBirthYearSchema(today) });

export type MemberInput = z.infer<typeof memberInputSchema>;
export type Member = z.infer<typeof memberSchema>;
