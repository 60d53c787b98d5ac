import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const StorageProblemScreen = (): ReactElement => <Screen>{null}</Screen>;
