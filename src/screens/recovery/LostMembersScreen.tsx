import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const LostMembersScreen = (): ReactElement => <Screen>{null}</Screen>;
