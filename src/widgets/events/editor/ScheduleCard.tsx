import Sun from 'lucide-react-native/icons/sun';
import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EventInput } from '../../../features/events/eventSchema';
import {
  type EventSchedule,
  getAllDayLastDate,
  getTimesOfDay,
  moveStart,
  toAllDayEnd,
  toAllDaySpan,
  toTimedSpan,
} from '../../../features/events/eventTimes';
import { getDatePart, joinDateAndTime, MIDNIGHT } from '../../../shared/time/localDateTime';
import { Card } from '../../../shared/ui/Card';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import { DateTimeRow } from './DateTimeRow';
import { RepeatField } from './RepeatField';

type ScheduleCardProps = { form: UseFormReturn<EventInput>; canRepeat: boolean };

const SCHEDULE_FIELDS = ['allDay', 'start', 'end', 'recurrence'] as const;

export const ScheduleCard = ({ form, canRepeat }: ScheduleCardProps): ReactElement => {
  const { t } = useTranslation('events');
  const { control, setValue, trigger } = form;
  const { errors } = useFormState({ control });
  const [allDay, start, end, recurrence] = useWatch({ control, name: SCHEDULE_FIELDS });
  const schedule = { allDay, start, end, recurrence };
  // Turning "All day" off restores the times that turning it on replaced.
  const [replacedTimes, setReplacedTimes] = useState(() => getTimesOfDay(schedule));

  const updateSchedule = (changes: Partial<EventSchedule>): void => {
    const values = { ...schedule, ...changes };
    SCHEDULE_FIELDS.forEach(name => setValue(name, values[name]));
    trigger(SCHEDULE_FIELDS);
  };

  const toggleAllDay = (isOn: boolean): void => {
    setReplacedTimes(getTimesOfDay(schedule));
    const span = isOn ? toAllDaySpan(schedule) : toTimedSpan(schedule, replacedTimes);
    updateSchedule({ allDay: isOn, ...span });
  };

  return (
    <Card variant="divided">
      <SwitchRow icon={Sun} label={t('allDay')} isOn={allDay} onChange={toggleAllDay} />
      <DateTimeRow
        label={t('fields.start')}
        isDateOnly={allDay}
        value={start}
        onChange={value => updateSchedule(moveStart(schedule, value))}
      />
      <DateTimeRow
        label={t('fields.end')}
        isDateOnly={allDay}
        value={allDay ? joinDateAndTime(getAllDayLastDate(end), MIDNIGHT) : end}
        onChange={value =>
          updateSchedule({ end: allDay ? toAllDayEnd(getDatePart(value)) : value })
        }
        error={errors.end?.message}
      />
      {canRepeat && (
        <RepeatField
          startDate={getDatePart(start)}
          recurrence={recurrence}
          onChange={value => updateSchedule({ recurrence: value })}
          error={errors.recurrence?.until?.message}
        />
      )}
    </Card>
  );
};
