import type { LucideIcon } from 'lucide-react-native';
import BriefcaseMedical from 'lucide-react-native/icons/briefcase-medical';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';

import type { MedicineForm } from '../../features/medicines/medicineSchema';

export const FORM_ICONS: Record<MedicineForm, LucideIcon> = {
  tablet: Pill,
  liquid: Milk,
  inhaler: Wind,
  injection: Syringe,
  other: BriefcaseMedical,
};

/** The tiles of an `EmptyState`. */
export const MEDICINE_ILLUSTRATION = [Wind, Pill, Milk] as const;
