import { z } from 'zod';

import { instantSchema } from '../../shared/time/schemas';
import {
  createRequiredTextSchema,
  createWholeNumberSchema,
  idSchema,
} from '../localisation/fieldSchemas';
import { i18n } from '../localisation/i18n';

export const MEMBER_ROLES = ['parent', 'child'] as const;

export const memberInputSchema = z.object({
  name: createRequiredTextSchema(40, i18n.t('errors:field.memberName')),
  role: z.enum(MEMBER_ROLES),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i),
  birthYear: createWholeNumberSchema(1900, 2999).nullable().default(null),
});

export const memberSchema = z.object({
  id: idSchema,
  ...memberInputSchema.shape,
  pinHash: z.string().nullable().default(null),
  recoveryCodeHash: z.string().nullable().default(null),
  createdAt: instantSchema,
});

export type MemberInput = z.infer<typeof memberInputSchema>;
export type Member = z.infer<typeof memberSchema>;
