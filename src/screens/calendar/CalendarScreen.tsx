import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const CalendarScreen = (): ReactElement => <Screen>{null}</Screen>;
