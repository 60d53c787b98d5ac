import type { LucideIcon } from 'lucide-react-native';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Volleyball from 'lucide-react-native/icons/volleyball';

import type { EventCategory } from '../../features/events/eventSchema';

export const CATEGORY_ICONS: Record<EventCategory, LucideIcon> = {
  health: Stethoscope,
  sports: Volleyball,
  pharmacy: ShoppingBag,
  other: Shapes,
};
