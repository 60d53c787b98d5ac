import { formatTime } from '../../shared/time/format';
import type { LocalDate } from '../../shared/time/localDate';
import { getDatePart, getTimePart, type LocalDateTime } from '../../shared/time/localDateTime';
import { formatAmount } from '../localisation/formatAmount';
import { formatDay } from '../localisation/formatDay';
import { i18n } from '../localisation/i18n';
import type { ReminderContent } from './reminderContent';

const t = i18n.getFixedT(null, 'notifications');

/** Words such as "tomorrow" are relative to `displayDate`, the day that the user reads them. */
export const formatReminder = (
  content: ReminderContent,
  displayDate: LocalDate,
  uses24HourClock: boolean,
): { title: string; body: string } => {
  if (content.kind === 'notice') {
    return { title: t(`${content.topic}.title`), body: t(`${content.topic}.body`) };
  }

  const formatWhen = (dateTime: LocalDateTime, style?: 'inline'): string =>
    t('dayAndTime', {
      day: formatDay(getDatePart(dateTime), displayDate, style),
      time: formatTime(getTimePart(dateTime), uses24HourClock),
    });
  const title = t(`${content.kind}.title`, {
    members: content.memberNames.join(', ') || t('unknownMember'),
    name: content.name ?? t(`${content.kind}.privateName`),
  });

  switch (content.kind) {
    case 'dose': {
      const { amount, unit, scheduledAt, lastTakenAt, stage } = content;
      const sentences = [
        lastTakenAt && t('dose.lastTaken', { when: formatWhen(lastTakenAt, 'inline') }),
        t(`dose.${stage}`, {
          amount: formatAmount(amount, unit),
          when: formatWhen(scheduledAt, 'inline'),
        }),
      ];
      return { title, body: sentences.filter(Boolean).join(' ') };
    }
    case 'event': {
      const when = content.allDay
        ? t('event.allDay', { day: formatDay(getDatePart(content.start), displayDate) })
        : formatWhen(content.start);
      return { title, body: [when, content.location].filter(Boolean).join(' · ') };
    }
    case 'lowstock':
      return {
        title,
        body: t('lowstock.body', { amount: formatAmount(content.stock, content.unit) }),
      };
  }
};
