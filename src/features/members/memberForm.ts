import { z } from 'zod';

import { getHue, type Hue, HUE_FILLS } from '../../shared/theme/memberColours';
import type { LocalDate } from '../../shared/time/localDate';
import {
  createBirthYearSchema,
  type Member,
  type MemberInput,
  memberInputSchema,
} from './memberSchema';

export type MemberFormValues = Omit<MemberInput, 'birthYear'> & { birthYear: string };

/** Neighbours contrast with each other. Red is last, because it also means a missed dose. */
const SUGGESTED_HUES: Hue[] = [
  'blue',
  'teal',
  'orange',
  'magenta',
  'green',
  'indigo',
  'gold',
  'red',
];

const yearTextSchema = z
  .string()
  .trim()
  .transform(text => (text === '' ? null : Number(text)));

export const createMemberFormSchema = (
  today: LocalDate,
): z.ZodType<MemberInput, MemberFormValues> =>
  memberInputSchema.extend({ birthYear: yearTextSchema.pipe(createBirthYearSchema(today)) });

/** Returns an unused colour or, once all are used, the least used one. */
const suggestColour = (members: Member[]): string => {
  const countUses = (hue: Hue): number =>
    members.filter(({ colour }) => getHue(colour) === hue).length;
  return HUE_FILLS[
    SUGGESTED_HUES.reduce((best, hue) => (countUses(hue) < countUses(best) ? hue : best))
  ];
};

/** A new member starts as a child, the role that has fewer permissions. */
export const getMemberFormValues = (
  member: Member | undefined,
  members: Member[],
): MemberFormValues => ({
  name: member?.name ?? '',
  role: member?.role ?? 'child',
  colour: member?.colour ?? suggestColour(members),
  birthYear: String(member?.birthYear ?? ''),
});
