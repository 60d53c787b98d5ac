import Pill from 'lucide-react-native/icons/pill';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_DOSE_OFFSET_MINUTES,
  type TemplateCategory,
} from '../../features/settings/settingsSchema';
import { selectReminderOffsets } from '../../features/settings/settingsSelectors';
import { saveReminderTemplate } from '../../features/settings/settingsThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { Button } from '../../shared/ui/Button';
import { IconTile } from '../../shared/ui/IconTile';
import { Row } from '../../shared/ui/Row';
import { Sheet } from '../../shared/ui/Sheet';
import { CATEGORY_ICONS } from '../events/categoryIcons';
import { formatReminderOffsets } from '../events/formatReminderOffsets';
import { ReminderOffsetsField } from '../events/ReminderOffsetsField';

type TemplateRowProps = { category: TemplateCategory; isReadOnly: boolean };

/** A category's default reminders. Each change in its sheet is saved at once. */
export const TemplateRow = ({ category, isReadOnly }: TemplateRowProps): ReactElement => {
  const { t } = useTranslation(['settings', 'events', 'common']);
  const dispatch = useAppDispatch();
  const offsets = useAppSelector(state => selectReminderOffsets(state, category));
  const [isOpen, setIsOpen] = useState(false);
  const isDose = category === 'dose';
  const icon = isDose ? Pill : CATEGORY_ICONS[category];
  const title = t(`templates.sheetTitle.${category}`);

  return (
    <>
      <Row
        icon={icon}
        label={isDose ? t('templates.dose') : t(`events:categories.${category}`)}
        value={formatReminderOffsets(offsets)}
        onPress={isReadOnly ? undefined : () => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        subtitle={t(isDose ? 'templates.doseNote' : 'templates.eventNote')}
        leading={<IconTile icon={icon} hue="indigo" />}
        footer={<Button label={t('common:done')} onPress={() => setIsOpen(false)} />}
      >
        <ReminderOffsetsField
          label={title}
          isLabelHidden
          offsets={offsets}
          onChange={changed => dispatch(saveReminderTemplate({ category, offsets: changed }))}
          maxOffsetMinutes={isDose ? MAX_DOSE_OFFSET_MINUTES : undefined}
          isRequired={isDose}
        />
      </Sheet>
    </>
  );
};
