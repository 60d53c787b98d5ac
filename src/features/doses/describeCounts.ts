import { joinDetails } from '../../shared/lib/joinDetails';
import { i18n } from '../localisation/i18n';
import type { DoseCounts } from './adherence';
import type { DoseState } from './doseLogSchema';

/** Returns "57 taken · 2 skipped", leaving out each of `states` whose count is 0. */
export const describeCounts = (counts: DoseCounts, states: DoseState[]): string =>
  joinDetails(
    ...states.map(
      state => counts[state] > 0 && i18n.t(`doses:counts.${state}`, { count: counts[state] }),
    ),
  );
