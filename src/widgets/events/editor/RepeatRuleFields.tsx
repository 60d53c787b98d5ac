import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RecurrenceDraft } from '../../../features/events/recurrenceDraft';
import { BY_DATE_RULE, listWeekdayRules } from '../../../features/events/recurrencePresets';
import { FREQUENCIES, type Recurrence } from '../../../features/events/recurrenceSchema';
import { useWeekStart } from '../../../features/settings/useWeekStart';
import type { LocalDate } from '../../../shared/time/localDate';
import { ControlledTextField } from '../../../shared/ui/ControlledTextField';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { SegmentedControl } from '../../../shared/ui/SegmentedControl';
import { WeekdayPicker } from '../../../shared/ui/WeekdayPicker';
import { formatMonthlyRule } from '../formatRecurrence';

type RepeatRuleFieldsProps = {
  control: Control<RecurrenceDraft, unknown, Recurrence>;
  startDate: LocalDate;
};

export const RepeatRuleFields = ({ control, startDate }: RepeatRuleFieldsProps): ReactElement => {
  const { t } = useTranslation('events');
  const weekStart = useWeekStart();
  const { field: freq } = useController({ control, name: 'freq', rules: { deps: 'until' } });
  const { field: monthlyRule } = useController({ control, name: 'monthlyRule' });
  const weekdays = useController({ control, name: 'weekdays', rules: { deps: 'until' } });
  const interval = useWatch({ control, name: 'interval' });
  const byDateRule = { ...BY_DATE_RULE, dayOfMonth: monthlyRule.value.dayOfMonth };

  return (
    <>
      <SegmentedControl
        label={t('repeat.frequency')}
        options={FREQUENCIES.map(value => ({ value, label: t(`repeat.frequencies.${value}`) }))}
        value={freq.value}
        onChange={freq.onChange}
      />
      <ControlledTextField
        control={control}
        name="interval"
        label={t('repeat.interval')}
        suffix={t(`repeat.units.${freq.value}`, { count: Number(interval) })}
        inputMode="numeric"
        selectTextOnFocus
      />
      {freq.value === 'weekly' && (
        <WeekdayPicker
          label={t('repeat.weekdays')}
          value={weekdays.field.value}
          onChange={weekdays.field.onChange}
          weekStart={weekStart}
          error={weekdays.fieldState.error?.message}
        />
      )}
      {freq.value === 'monthly' && (
        <View role="radiogroup" aria-label={t('repeat.monthlyRule')}>
          {[byDateRule, ...listWeekdayRules(startDate)].map(rule => (
            <RadioRow
              key={String(rule.weekdayOrdinal)}
              label={t('repeat.onMonthlyDay', { days: formatMonthlyRule(rule, startDate) })}
              isSelected={rule.weekdayOrdinal === monthlyRule.value.weekdayOrdinal}
              onPress={() => monthlyRule.onChange(rule)}
            />
          ))}
        </View>
      )}
    </>
  );
};
