import { z } from 'zod';

import { NOTIFICATION_KINDS } from '../../shared/services/Notifier';
import { instantSchema } from '../../shared/time/schemas';

export const scheduledNotificationSchema = z.object({
  localId: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  refId: z.string(),
  fireAt: instantSchema,
  /** `unscheduled`: the system has not accepted it yet, so the next reconciliation tries again. */
  status: z.enum(['unscheduled', 'scheduled', 'delivered']),
  /** Everything that the scheduled notification was built from. A new value reschedules it. */
  signature: z.string(),
});

export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;
