import type { RootState } from '../../app/store';
import { toInstant } from '../../shared/time/instant';
import { selectReferencedMemberIds } from '../members/lostMembers';
import { selectActiveMember } from '../members/memberSelectors';
import { createPlaceholderMember } from '../members/placeholderMember';
import { type Backup, RECORD_SCHEMAS } from './backupFormat';

const collectIds = (records: { id: string }[]): Set<string> => new Set(records.map(({ id }) => id));

const keepIfKnown = (id: string | null, knownIds: Set<string>): string | null =>
  id !== null && knownIds.has(id) ? id : null;

/** A member whom a medicine or an event names is added, so that those records are not lost. */
const listMembers = (state: RootState, exportedAt: string): Backup['members'] => {
  const knownIds = collectIds(state.members);
  const placeholders = selectReferencedMemberIds(state)
    .filter(id => !knownIds.has(id))
    .map((id, index) => createPlaceholderMember(id, state.members.length + index, exportedAt));
  return [...state.members, ...placeholders].map(member => RECORD_SCHEMAS.members.parse(member));
};

/**
 * Returns the family's data without secrets. Every dose-log month must be loaded. A recovery can
 * leave references to lost records, which an import refuses, so they are cleared here, and doses
 * and exceptions whose medicine or event is lost are left out.
 */
export const createBackup = (state: RootState): Backup => {
  const exportedAt = toInstant(state.clock.instantMs);
  const settings = { ...state.settings, activeMemberId: selectActiveMember(state)?.id ?? null };
  const members = listMembers({ ...state, settings }, exportedAt);
  const memberIds = collectIds(members);
  const medicineIds = collectIds(state.medicines);
  const eventIds = collectIds(state.events);
  const { months } = state.doseLogs;

  return {
    exportedAt,
    settings: {
      ...settings,
      filterMemberIds: settings.filterMemberIds.filter(id => memberIds.has(id)),
      lastBackupAt: exportedAt,
    },
    members,
    medicines: state.medicines,
    events: state.events.map(event => ({
      ...event,
      medicineId: keepIfKnown(event.medicineId, medicineIds),
    })),
    eventExceptions: state.eventExceptions.filter(({ eventId }) => eventIds.has(eventId)),
    reminderTemplates: state.reminderTemplates,
    doseLogs: Object.keys(months)
      .sort()
      .flatMap(month => months[month] ?? [])
      .filter(({ medicineId }) => medicineIds.has(medicineId))
      .map(dose =>
        dose.actedByMemberId === null || memberIds.has(dose.actedByMemberId)
          ? dose
          : { ...dose, actedByMemberId: null },
      ),
  };
};
