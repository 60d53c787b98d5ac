import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  EVENT_CATEGORIES,
  type EventCategory,
  type EventInput,
} from '../../../features/events/eventSchema';
import { selectMembers } from '../../../features/members/memberSelectors';
import { useAppSelector } from '../../../features/store/hooks';
import { AvatarPicker } from '../../../shared/ui/AvatarPicker';
import { Card } from '../../../shared/ui/Card';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { Field } from '../../../shared/ui/Field';
import { TilePicker } from '../../../shared/ui/TilePicker';
import { CATEGORY_ICONS } from '../categoryIcons';

type BasicsCardProps = {
  control: Control<EventInput>;
  shouldFocusTitle: boolean;
  canChangeCategory: boolean;
  onCategoryChange: (category: EventCategory) => void;
};

/** The title, the category and the members. */
export const BasicsCard = ({
  control,
  shouldFocusTitle,
  canChangeCategory,
  onCategoryChange,
}: BasicsCardProps): ReactElement => {
  const { t } = useTranslation('events');
  const members = useAppSelector(selectMembers);
  const category = useWatch({ control, name: 'category' });
  const memberIds = useController({ control, name: 'memberIds' });

  return (
    <Card>
      <ControlledTextField
        control={control}
        name="title"
        label={t('fields.title')}
        isLabelHidden
        placeholder={t('editor.titlePlaceholder')}
        autoFocus={shouldFocusTitle}
        enterKeyHint="done"
      />
      {canChangeCategory && (
        <TilePicker
          label={t('fields.category')}
          options={EVENT_CATEGORIES.map(value => ({
            value,
            label: t(`categories.${value}`),
            icon: CATEGORY_ICONS[value],
          }))}
          value={category}
          onChange={onCategoryChange}
        />
      )}
      <Field label={t('fields.members')} isLabelHidden error={memberIds.fieldState.error?.message}>
        <AvatarPicker
          label={t('fields.members')}
          people={members}
          selectedIds={memberIds.field.value}
          onChange={memberIds.field.onChange}
          isMultiple
        />
      </Field>
    </Card>
  );
};
