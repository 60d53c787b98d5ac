import { createAction } from '@reduxjs/toolkit';

import type { LocalMonth } from '../../shared/time/localDate';
import type { DoseLog } from './doseLogSchema';

export const doseMonthLoaded = createAction<{ month: LocalMonth; doses: DoseLog[] }>(
  'doseLogs/doseMonthLoaded',
);

/** `doses` replaces the corrupt value that was stored under `key`. */
export const doseMonthRecovered = createAction<{
  key: string;
  month: LocalMonth;
  doses: DoseLog[];
}>('doseLogs/doseMonthRecovered');
