import { createAction } from '@reduxjs/toolkit';

/** The member, and the medicines and events that go with them. */
export type MemberDeletion = { memberId: string; medicineIds: string[]; eventIds: string[] };

export const memberDeleted = createAction<MemberDeletion & { activeMemberId: string | null }>(
  'members/memberDeleted',
);
