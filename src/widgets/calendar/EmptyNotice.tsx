import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTER } from '../../features/calendar/calendarFilter';
import type { EmptyReason } from '../../features/calendar/calendarSelectors';
import { updateCalendarPreferences } from '../../features/settings/settingsThunks';
import { useAppDispatch } from '../../features/store/hooks';
import { Banner } from '../../shared/ui/Banner';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { CATEGORY_ICONS } from '../events/categoryIcons';

type EmptyNoticeProps = {
  reason: EmptyReason;
  /** `banner` is one line, for use above a time grid. */
  variant: 'card' | 'banner';
  /** Absent for a member who cannot add events. */
  onAddEvent?: () => void;
};

const ICONS = { noEvents: CalendarHeart, noMatches: ListFilter };
const BUTTON_VARIANTS = { noEvents: 'primary', noMatches: 'secondary' } as const;

export const EmptyNotice = ({ reason, variant, onAddEvent }: EmptyNoticeProps): ReactElement => {
  const { t } = useTranslation('calendar');
  const dispatch = useAppDispatch();
  const clearFilter = () => dispatch(updateCalendarPreferences(EMPTY_FILTER));
  const onPress = reason === 'noEvents' ? onAddEvent : clearFilter;

  if (variant === 'banner') {
    return (
      <Banner
        icon={ICONS[reason]}
        hue="indigo"
        message={t(`${reason}.title`)}
        action={onPress && { label: t(`${reason}.shortAction`), onPress }}
      />
    );
  }
  return (
    <Card variant="rows">
      <EmptyState
        isCompact
        icons={[CATEGORY_ICONS.health, ICONS[reason], CATEGORY_ICONS.sports]}
        title={t(`${reason}.title`)}
        message={onPress ? t(`${reason}.message`) : t('noEvents.childMessage')}
        action={
          onPress && { label: t(`${reason}.action`), onPress, variant: BUTTON_VARIANTS[reason] }
        }
      />
    </Card>
  );
};
