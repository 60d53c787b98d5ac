import type { Member } from './memberSchema';

/** Editing, stock, pickups, Mark done, corrections, settings, reports, export and import. */
export const canManageFamily = (member: Member | undefined): boolean => member?.role === 'parent';

/** Take, Skip, Undo and "Log dose". */
export const canLogDoses = (member: Member | undefined, medicine: { memberId: string }): boolean =>
  canManageFamily(member) || member?.id === medicine.memberId;
