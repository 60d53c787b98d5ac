import Activity from 'lucide-react-native/icons/activity';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MEDICINE_STATUSES } from '../../../features/medicines/medicineSchema';
import { Card } from '../../../shared/ui/Card';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { Row } from '../../../shared/ui/Row';
import { Sheet } from '../../../shared/ui/Sheet';
import { useMedicineFormContext } from './useMedicineFormContext';

export const NotesAndStatusCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control } = useMedicineFormContext();
  const { field } = useController({ control, name: 'status' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="notes"
        label={t('editor.notes')}
        placeholder={t('editor.notesPlaceholder')}
        multiline
      />
      <Row
        icon={Activity}
        label={t('editor.status')}
        value={t(`phases.${field.value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title={t('editor.status')}>
        <View role="radiogroup" aria-label={t('editor.status')}>
          {MEDICINE_STATUSES.map(status => (
            <RadioRow
              key={status}
              label={t(`phases.${status}`)}
              description={t(`statusDescriptions.${status}`)}
              isSelected={status === field.value}
              onPress={() => {
                field.onChange(status);
                setIsSheetOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </Card>
  );
};
