import { HUE_FILLS, HUES } from '../../shared/theme/memberColours';
import type { Instant } from '../../shared/time/instant';
import { i18n } from '../localisation/i18n';
import type { Member } from './memberSchema';

export const getPlaceholderName = (index: number): string =>
  i18n.t('recovery:placeholderName', { position: index + 1 });

export const getPlaceholderColour = (index: number): string =>
  HUE_FILLS[HUES[(HUES.indexOf('blue') + index) % HUES.length] ?? 'blue'];

/** Replaces a lost member. `index` is their position in the family. */
export const createPlaceholderMember = (id: string, index: number, createdAt: Instant): Member => ({
  id,
  name: getPlaceholderName(index),
  role: 'child',
  colour: getPlaceholderColour(index),
  birthYear: null,
  pinHash: null,
  recoveryCodeHash: null,
  createdAt,
});
