import type { ReactElement } from 'react';

import { Screen } from '../../shared/ui/Screen';

export const EventDetailScreen = (): ReactElement => <Screen>{null}</Screen>;
