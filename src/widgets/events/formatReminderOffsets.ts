import { formatReminderOffset } from '../../features/localisation/formatReminderOffset';
import { i18n } from '../../features/localisation/i18n';

/** Returns "1 day before, 1 hour before" or "No reminders". */
export const formatReminderOffsets = (offsets: number[]): string =>
  offsets.map(formatReminderOffset).join(', ') || i18n.t('events:reminders.none');
