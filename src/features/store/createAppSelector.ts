import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../app/store';

export const createAppSelector = createSelector.withTypes<RootState>();
