import { z } from 'zod';

import { instantSchema } from '../../shared/time/schemas';

const deferredActionSchema = z.object({
  actionId: z.enum(['take', 'skip', 'markDone', 'bookPickup']),
  refId: z.string(),
  pressedAt: instantSchema,
});

const pinAttemptsSchema = z.object({
  failureCount: z.int().nonnegative(),
  lockedUntil: instantSchema.nullable(),
});

/** State that belongs to this phone and is never part of a backup. */
export const deviceSchema = z.object({
  hasAskedPermission: z.boolean(),
  /** Set by an import, which holds no PINs, and by adding a child while a parent has none. */
  shouldOfferPins: z.boolean(),
  pinAttemptsByMemberId: z.record(z.string(), pinAttemptsSchema),
  /** Notification actions that the active child may not perform, until a parent confirms them. */
  deferredActions: z.array(deferredActionSchema),
  /** The storage keys that were corrupt and restarted, until the user has read the notice. */
  recoveredKeys: z.array(z.string()),
});

export type DeferredAction = z.infer<typeof deferredActionSchema>;
export type PinAttempts = z.infer<typeof pinAttemptsSchema>;
export type Device = z.infer<typeof deviceSchema>;

export const DEFAULT_DEVICE: Device = {
  hasAskedPermission: false,
  shouldOfferPins: false,
  pinAttemptsByMemberId: {},
  deferredActions: [],
  recoveredKeys: [],
};
