import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const MemberProfileScreen = (): ReactElement => <Screen>{null}</Screen>;
