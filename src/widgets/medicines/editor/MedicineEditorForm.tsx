import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import {
  medicineFormSchema,
  type MedicineFormValues,
} from '../../../features/medicines/medicineForm';
import type { MedicineInput } from '../../../features/medicines/medicineSchema';
import { Button } from '../../../shared/ui/Button';
import { FormScreen } from '../../../shared/ui/FormScreen';
import { useDiscardPrompt } from '../../../shared/ui/useDiscardPrompt';
import { MedicineActionDialog } from '../MedicineActionDialog';
import { CourseCard } from './CourseCard';
import { MemberCard } from './MemberCard';
import { NotesAndStatusCard } from './NotesAndStatusCard';
import { PrescriptionCard } from './PrescriptionCard';
import { ScheduleCard } from './ScheduleCard';
import { StockFieldsCard } from './StockFieldsCard';

type MedicineEditorFormProps = {
  title: string;
  defaultValues: MedicineFormValues;
  /** Resolves to whether the medicine was saved. */
  onSave: (input: MedicineInput) => Promise<boolean>;
};

const SECTIONS: { Section: ComponentType; fieldNames: (keyof MedicineFormValues)[] }[] = [
  { Section: MemberCard, fieldNames: ['memberId'] },
  { Section: PrescriptionCard, fieldNames: ['name', 'strength', 'doseAmount', 'doseUnit'] },
  { Section: ScheduleCard, fieldNames: ['schedule', 'times'] },
  { Section: CourseCard, fieldNames: ['startDate', 'endDate'] },
  { Section: StockFieldsCard, fieldNames: ['stock', 'lowStockThreshold'] },
  { Section: NotesAndStatusCard, fieldNames: ['notes'] },
];

export const MedicineEditorForm = ({
  title,
  defaultValues,
  onSave,
}: MedicineEditorFormProps): ReactElement => {
  const { t } = useTranslation('medicines');
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(medicineFormSchema),
    defaultValues,
    shouldFocusError: false,
  });
  const { discardDialog, allowLeaving } = useDiscardPrompt(form.formState.isDirty);
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef<number[]>([]);
  // Stays set after a successful save, because the button is pressable while the screen closes.
  const isSaving = useRef(false);

  const scrollToFirstError = (errors: FieldErrors<MedicineFormValues>): void => {
    const index = SECTIONS.findIndex(({ fieldNames }) => fieldNames.some(name => errors[name]));
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: sectionOffsets.current[index] });
  };

  const saveMedicine = async (input: MedicineInput): Promise<void> => {
    if (isSaving.current) {
      return;
    }
    isSaving.current = true;
    if (await onSave(input)) {
      allowLeaving();
      navigation.goBack();
    } else {
      isSaving.current = false;
    }
  };

  const submitForm = form.handleSubmit(
    input => (input.status === 'discontinued' ? setIsConfirming(true) : saveMedicine(input)),
    scrollToFirstError,
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        scrollRef={scrollRef}
        footer={
          <Button
            label={t('editor.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        }
      >
        {SECTIONS.map(({ Section }, index) => (
          <View
            key={index}
            onLayout={event => (sectionOffsets.current[index] = event.nativeEvent.layout.y)}
          >
            <Section />
          </View>
        ))}
      </FormScreen>
      <MedicineActionDialog
        action={isConfirming ? 'discontinue' : null}
        medicineName={form.getValues('name').trim()}
        onConfirm={() => form.handleSubmit(saveMedicine)()}
        onClose={() => setIsConfirming(false)}
      />
      {discardDialog}
    </FormProvider>
  );
};
