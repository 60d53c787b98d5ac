import { joinDetails } from '../../shared/lib/joinDetails';
import { getYear, type LocalDate } from '../../shared/time/localDate';
import { i18n } from '../localisation/i18n';
import type { Member } from './memberSchema';

const t = i18n.getFixedT(null, 'family');

/** Returns "Child · 11" or "Parent · you". The age is the one reached in the year of `today`. */
export const describeMember = (
  { role, birthYear }: Member,
  today: LocalDate,
  isActive: boolean,
): string =>
  joinDetails(
    t(`roles.${role}`),
    birthYear !== null && t('age', { count: Math.max(getYear(today) - birthYear, 0) }),
    isActive && t('you'),
  );
