import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../../features/clock/clockSlice';
import { formatDay } from '../../../features/localisation/formatDay';
import { useAppSelector } from '../../../features/store/hooks';
import { joinDetails } from '../../../shared/lib/joinDetails';
import { SPACING } from '../../../shared/theme/tokens';
import { addDaysToDate, countDaysBetween, type LocalDate } from '../../../shared/time/localDate';
import { getDatePart, joinDateAndTime } from '../../../shared/time/localDateTime';
import { Card } from '../../../shared/ui/Card';
import { Chip } from '../../../shared/ui/Chip';
import { ChipGroup } from '../../../shared/ui/ChipGroup';
import { DateTimeSheet } from '../../../shared/ui/DateTimeSheet';
import { Divider } from '../../../shared/ui/Divider';
import { Row } from '../../../shared/ui/Row';
import { useMedicineFormContext } from './useMedicineFormContext';

const COURSE_DAY_COUNTS = [5, 7, 10, 14];
const NOON = '12:00';

/** The start and end dates, with shortcuts for the usual course lengths. */
export const CourseCard = (): ReactElement => {
  const { t } = useTranslation('medicines');
  const { control, trigger } = useMedicineFormContext();
  const { field: start } = useController({ control, name: 'startDate' });
  const { field: end, fieldState } = useController({ control, name: 'endDate' });
  const today = useAppSelector(selectToday);
  const [openSheet, setOpenSheet] = useState<'start' | 'end' | null>(null);
  const dayCount = end.value ? countDaysBetween(start.value, end.value) + 1 : 0;

  const changeEndDate = (date: LocalDate | null): void => {
    end.onChange(date);
    trigger('endDate');
  };

  // A selected course length survives a new start date, so that the course is not cut short.
  const changeStartDate = (date: LocalDate): void => {
    start.onChange(date);
    changeEndDate(
      COURSE_DAY_COUNTS.includes(dayCount) ? addDaysToDate(date, dayCount - 1) : end.value,
    );
  };

  return (
    <Card variant="rows">
      <Row
        icon={CalendarDays}
        label={t('editor.startDate')}
        value={formatDay(start.value, today)}
        onPress={() => setOpenSheet('start')}
      />
      <Divider />
      <Row
        icon={CalendarCheck}
        label={t('editor.endDate')}
        value={
          end.value
            ? joinDetails(
                formatDay(end.value, today),
                dayCount > 0 && t('editor.courseLength', { count: dayCount }),
              )
            : t('editor.noEndDate')
        }
        error={fieldState.error?.message}
        onPress={() => setOpenSheet('end')}
      />
      <View style={styles.shortcuts}>
        <ChipGroup>
          {COURSE_DAY_COUNTS.map(count => (
            <Chip
              key={count}
              label={t('editor.courseDays', { count })}
              isSelected={count === dayCount}
              onPress={() =>
                changeEndDate(count === dayCount ? null : addDaysToDate(start.value, count - 1))
              }
            />
          ))}
        </ChipGroup>
      </View>
      <DateTimeSheet
        isOpen={openSheet === 'start'}
        onClose={() => setOpenSheet(null)}
        title={t('editor.startDate')}
        mode="date"
        value={joinDateAndTime(start.value, NOON)}
        onConfirm={dateTime => changeStartDate(getDatePart(dateTime))}
      />
      <DateTimeSheet
        isOpen={openSheet === 'end'}
        onClose={() => setOpenSheet(null)}
        title={t('editor.endDate')}
        mode="date"
        value={joinDateAndTime(end.value ?? start.value, NOON)}
        onConfirm={dateTime => changeEndDate(getDatePart(dateTime))}
        secondaryAction={{ label: t('editor.noEndDate'), onPress: () => changeEndDate(null) }}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  shortcuts: { paddingBottom: SPACING.sm },
});
