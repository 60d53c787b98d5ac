import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { MedicineFormValues } from '../../../features/medicines/medicineForm';
import type { MedicineInput } from '../../../features/medicines/medicineSchema';

export const useMedicineFormContext = (): UseFormReturn<
  MedicineFormValues,
  unknown,
  MedicineInput
> => useFormContext<MedicineFormValues, unknown, MedicineInput>();
