import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const FamilyScreen = (): ReactElement => <Screen>{null}</Screen>;
