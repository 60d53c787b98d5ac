import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const LaunchScreen = (): ReactElement => <Screen>{null}</Screen>;
