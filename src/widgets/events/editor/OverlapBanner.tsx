import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useMemo, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { selectNowDateTime } from '../../../features/clock/clockSlice';
import type { EditTarget } from '../../../features/events/editorValues';
import type { EventInput } from '../../../features/events/eventSchema';
import { selectEventExceptions, selectEvents } from '../../../features/events/eventSelectors';
import { findOverlap } from '../../../features/events/overlaps';
import { selectMember } from '../../../features/members/memberSelectors';
import { useAppSelector, useAppStore } from '../../../features/store/hooks';
import { formatDate } from '../../../shared/time/format';
import { getLater } from '../../../shared/time/localDate';
import { getDatePart, getTimePart } from '../../../shared/time/localDateTime';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { Banner } from '../../../shared/ui/Banner';

type OverlapBannerProps = { control: Control<EventInput>; target?: EditTarget };

export const OverlapBanner = ({ control, target }: OverlapBannerProps): ReactElement | null => {
  const { t } = useTranslation('events');
  const formatTime = useFormatTime();
  const store = useAppStore();
  // Read once: the event enters the store while it is being saved, and would overlap itself.
  const [events] = useState(() => selectEvents(store.getState()));
  const [exceptions] = useState(() => selectEventExceptions(store.getState()));
  const now = useAppSelector(selectNowDateTime);
  const [memberIds, start, end, recurrence] = useWatch({
    control,
    name: ['memberIds', 'start', 'end', 'recurrence'],
  });
  const overlap = useMemo(
    () => findOverlap(events, exceptions, { memberIds, start, end, recurrence, now, target }),
    [end, events, exceptions, memberIds, now, recurrence, start, target],
  );
  const member = useAppSelector(state => selectMember(state, overlap?.memberId ?? null));

  if (!overlap || !member) {
    return null;
  }
  const { title, allDay, start: otherStart } = overlap.occurrence;
  const date = allDay ? getLater(overlap.date, getDatePart(otherStart)) : getDatePart(otherStart);
  const message = t(allDay ? 'editor.allDayOverlap' : 'editor.overlap', {
    member: member.name,
    title,
    time: formatTime(getTimePart(otherStart)),
    day: formatDate(date, 'dayAndMonth'),
  });
  return <Banner icon={TriangleAlert} message={message} />;
};
