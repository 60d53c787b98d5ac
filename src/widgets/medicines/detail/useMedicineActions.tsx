import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Medicine, MedicineStatus } from '../../../features/medicines/medicineSchema';
import { deleteMedicine, updateMedicine } from '../../../features/medicines/medicineThunks';
import type { ChangeThunk } from '../../../features/persistence/runChange';
import { useAppDispatch } from '../../../features/store/hooks';
import { showToast } from '../../../features/toasts/showToast';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { type ConfirmedAction, MedicineActionDialog } from '../MedicineActionDialog';

type MedicineAction = ConfirmedAction | 'resume';

type MedicineActions = {
  openMenu: () => void;
  resumeMedicine: () => void;
  /** The menu and its confirmation. Render them anywhere in the screen. */
  overlays: ReactElement;
};

const ACTIONS_BY_STATUS: Record<MedicineStatus, MedicineAction[]> = {
  active: ['pause', 'discontinue', 'delete'],
  paused: ['resume', 'discontinue', 'delete'],
  discontinued: ['delete'],
};

const ICONS = { resume: Play, pause: Pause, discontinue: Ban, delete: Trash2 };

const THUNKS: Record<MedicineAction, (medicineId: string) => ChangeThunk> = {
  resume: medicineId => updateMedicine(medicineId, { status: 'active' }),
  pause: medicineId => updateMedicine(medicineId, { status: 'paused' }),
  discontinue: medicineId => updateMedicine(medicineId, { status: 'discontinued' }),
  delete: deleteMedicine,
};

export const useMedicineActions = (medicine: Medicine): MedicineActions => {
  const { t } = useTranslation('medicines');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [actionToConfirm, setActionToConfirm] = useState<ConfirmedAction | null>(null);

  const performAction = async (action: MedicineAction): Promise<void> => {
    // Leaves first, because the screen has nothing to show once the medicine is gone.
    if (action === 'delete') {
      navigation.goBack();
    }
    const { isOk } = await dispatch(THUNKS[action](medicine.id));
    if (isOk) {
      dispatch(showToast(t(`actions.${action}.done`, { medicine: medicine.name })));
    }
  };

  const overlays = (
    <>
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={medicine.name}
        actions={ACTIONS_BY_STATUS[medicine.status].map(action => ({
          label: t(`actions.${action}.label`),
          description: t(`actions.${action}.description`),
          icon: ICONS[action],
          isDestructive: action === 'delete',
          onPress: () => (action === 'resume' ? performAction(action) : setActionToConfirm(action)),
        }))}
      />
      <MedicineActionDialog
        action={actionToConfirm}
        medicineName={medicine.name}
        onConfirm={performAction}
        onClose={() => setActionToConfirm(null)}
      />
    </>
  );

  return {
    openMenu: () => setIsMenuOpen(true),
    resumeMedicine: () => performAction('resume'),
    overlays,
  };
};
