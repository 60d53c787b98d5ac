import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Repeat from 'lucide-react-native/icons/repeat';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { selectToday } from '../../../features/clock/clockSlice';
import type { Occurrence } from '../../../features/events/occurrences';
import { EDIT_SCOPES, type EditScope } from '../../../features/events/seriesEdits';
import { useAppSelector } from '../../../features/store/hooks';
import { formatShortDate } from '../../../shared/time/format';
import { getDatePart } from '../../../shared/time/localDateTime';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { Dialog } from '../../../shared/ui/Dialog';
import { IconButton } from '../../../shared/ui/IconButton';

type EventActionsProps = {
  occurrence: Occurrence;
  onEdit: (scope: EditScope) => void;
  /** Runs after the user has confirmed. */
  onDelete: (scope: EditScope) => void;
};

const SCOPE_ICONS = { this: Calendar1, following: CalendarRange, all: Repeat };

/** The Edit and Delete buttons. For a series, choosing the scope also confirms a deletion. */
export const EventActions = ({ occurrence, onEdit, onDelete }: EventActionsProps): ReactElement => {
  const { t } = useTranslation(['events', 'common']);
  const today = useAppSelector(selectToday);
  const [openPrompt, setOpenPrompt] = useState<'edit' | 'delete' | null>(null);
  const { title, start, occurrenceDate, recurrence } = occurrence;
  const action = openPrompt ?? 'edit';
  const closePrompt = (): void => setOpenPrompt(null);

  return (
    <>
      <IconButton
        icon={SquarePen}
        label={t('detail.edit')}
        onPress={() => (recurrence ? setOpenPrompt('edit') : onEdit('all'))}
      />
      <IconButton icon={Trash} label={t('detail.delete')} onPress={() => setOpenPrompt('delete')} />
      <ActionSheet
        isOpen={recurrence !== null && openPrompt !== null}
        onClose={closePrompt}
        title={t(`scopePrompt.titles.${action}`)}
        subtitle={t(`scopePrompt.subtitles.${action}`)}
        actions={EDIT_SCOPES.map(scope => ({
          icon: SCOPE_ICONS[scope],
          label: t(`scopePrompt.scopes.${scope}`),
          description: t(`scopePrompt.descriptions.${scope}`, {
            day: formatShortDate(scope === 'this' ? getDatePart(start) : occurrenceDate, today),
          }),
          isDestructive: action === 'delete',
          onPress: () => (action === 'delete' ? onDelete(scope) : onEdit(scope)),
        }))}
      />
      <Dialog
        isOpen={recurrence === null && openPrompt === 'delete'}
        onClose={closePrompt}
        title={t('deletePrompt.title')}
        message={t('deletePrompt.message', { title })}
        buttons={[
          { label: t('deletePrompt.confirm'), variant: 'danger', onPress: () => onDelete('all') },
          { label: t('common:cancel') },
        ]}
      />
    </>
  );
};
