import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../features/clock/clockSlice';
import {
  createEmptyFormValues,
  pickChangedFields,
  toFormValues,
} from '../../features/medicines/medicineForm';
import type { MedicineInput } from '../../features/medicines/medicineSchema';
import { selectMedicine } from '../../features/medicines/medicineSelectors';
import { createMedicine, updateMedicine } from '../../features/medicines/medicineThunks';
import { selectMembers } from '../../features/members/memberSelectors';
import type { RootScreenProps } from '../../features/navigation/routes';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { showToast } from '../../features/toasts/showToast';
import { findById } from '../../shared/lib/records';
import { MedicineEditorForm } from '../../widgets/medicines/editor/MedicineEditorForm';
import { MissingMedicine } from '../../widgets/medicines/MissingMedicine';

const NewMedicineEditor = ({ memberId }: { memberId?: string }): ReactElement => {
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const members = useAppSelector(selectMembers);
  const today = useAppSelector(selectToday);
  // A preselected member could give one person another's medicine, so a family always chooses.
  const onlyMemberId = members.length === 1 ? members[0]?.id : undefined;

  const saveMedicine = async (input: MedicineInput): Promise<boolean> => {
    const { isOk } = await dispatch(createMedicine(input));
    if (isOk) {
      const member = findById(members, input.memberId)?.name;
      dispatch(showToast(t('editor.created', { medicine: input.name, member })));
    }
    return isOk;
  };

  return (
    <MedicineEditorForm
      title={t('editor.createTitle')}
      defaultValues={createEmptyFormValues(memberId ?? onlyMemberId ?? '', today)}
      onSave={saveMedicine}
    />
  );
};

const ExistingMedicineEditor = ({ medicineId }: { medicineId: string }): ReactElement => {
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const medicine = useAppSelector(state => selectMedicine(state, medicineId));
  // Changes are measured from what the form showed, not from a stock that has moved since.
  const [original] = useState(medicine);
  if (!medicine || !original) {
    return <MissingMedicine />;
  }

  const saveChanges = async (input: MedicineInput): Promise<boolean> => {
    const { isOk } = await dispatch(updateMedicine(medicineId, pickChangedFields(original, input)));
    if (isOk) {
      dispatch(showToast(t('editor.saved')));
    }
    return isOk;
  };

  return (
    <MedicineEditorForm
      title={t('editor.editTitle')}
      defaultValues={toFormValues(original)}
      onSave={saveChanges}
    />
  );
};

export const MedicineEditorScreen = ({
  route: { params },
}: RootScreenProps<'MedicineEditor'>): ReactElement =>
  params.mode === 'create' ? (
    <NewMedicineEditor memberId={params.memberId} />
  ) : (
    <ExistingMedicineEditor key={params.medicineId} medicineId={params.medicineId} />
  );
