import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const ReportScreen = (): ReactElement => <Screen>{null}</Screen>;
