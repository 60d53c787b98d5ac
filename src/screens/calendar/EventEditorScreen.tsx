import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const EventEditorScreen = (): ReactElement => <Screen>{null}</Screen>;
