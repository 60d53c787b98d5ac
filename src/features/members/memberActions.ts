import { createAction } from '@reduxjs/toolkit';

import type { Member } from './memberSchema';

export const memberAdded = createAction<{ member: Member; shouldOfferPins: boolean }>(
  'members/memberAdded',
);

/** The member, and the medicines and events that go with them. */
export type MemberDeletion = { memberId: string; medicineIds: string[]; eventIds: string[] };

export const memberDeleted = createAction<MemberDeletion & { activeMemberId: string | null }>(
  'members/memberDeleted',
);
