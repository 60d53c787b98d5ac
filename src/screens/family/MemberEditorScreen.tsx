import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const MemberEditorScreen = (): ReactElement => <Screen>{null}</Screen>;
