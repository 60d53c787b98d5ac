import { zodResolver } from '@hookform/resolvers/zod';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  createRecurrenceDraft,
  createRecurrenceDraftSchema,
} from '../../../features/events/recurrenceDraft';
import type { Recurrence } from '../../../features/events/recurrenceSchema';
import type { LocalDate } from '../../../shared/time/localDate';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { remountOnOpen } from '../../../shared/ui/remountOnOpen';
import { Sheet } from '../../../shared/ui/Sheet';
import { useRecurrenceText } from '../useRecurrenceText';
import { RepeatEndingFields } from './RepeatEndingFields';
import { RepeatRuleFields } from './RepeatRuleFields';

type CustomRepeatSheetProps = {
  isOpen: boolean;
  onClose: () => void;
  startDate: LocalDate;
  recurrence: Recurrence | null;
  /** Must close the sheet. */
  onConfirm: (recurrence: Recurrence) => void;
};

const CustomRepeatForm = ({
  isOpen,
  onClose,
  startDate,
  recurrence,
  onConfirm,
}: CustomRepeatSheetProps): ReactElement => {
  const { t } = useTranslation(['events', 'common']);
  const { formatRule, formatPreview } = useRecurrenceText(startDate);
  const schema = useMemo(() => createRecurrenceDraftSchema(startDate), [startDate]);
  const { control, formState, handleSubmit, watch } = useForm({
    defaultValues: createRecurrenceDraft(recurrence, startDate),
    resolver: zodResolver(schema),
  });
  const draft = schema.safeParse(watch()).data;

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('repeat.customTitle')}
      hasChanges={formState.isDirty}
      footer={<Button label={t('common:done')} onPress={handleSubmit(onConfirm)} />}
    >
      <RepeatRuleFields control={control} startDate={startDate} />
      <RepeatEndingFields control={control} />
      {draft && (
        <Banner
          icon={Repeat}
          hue="accent"
          title={formatRule(draft)}
          message={formatPreview(draft) || t('repeat.ended')}
        />
      )}
    </Sheet>
  );
};

export const CustomRepeatSheet = remountOnOpen(CustomRepeatForm);
