import type { RootState } from '../../app/store';
import { selectEventExceptions, selectEvents } from '../events/eventSelectors';
import { selectMedicines } from '../medicines/medicineSelectors';
import { createAppSelector } from '../store/createAppSelector';

/** The member ids that other records hold. With no members, these are the ones that were lost. */
export const selectReferencedMemberIds = createAppSelector(
  [
    (state: RootState) => state.settings.activeMemberId,
    selectMedicines,
    selectEvents,
    selectEventExceptions,
  ],
  (activeMemberId, medicines, events, exceptions) => [
    ...new Set([
      ...(activeMemberId ? [activeMemberId] : []),
      ...medicines.map(({ memberId }) => memberId),
      ...events.flatMap(({ memberIds }) => memberIds),
      ...exceptions.flatMap(({ override }) => override?.memberIds ?? []),
    ]),
  ],
);

export const selectHasLostMembers = (state: RootState): boolean =>
  state.members.length === 0 && selectReferencedMemberIds(state).length > 0;
