import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const OnboardingScreen = (): ReactElement => <Screen>{null}</Screen>;
