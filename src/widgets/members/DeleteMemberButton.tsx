import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pill from 'lucide-react-native/icons/pill';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { selectEvents } from '../../features/events/eventSelectors';
import { selectMedicines } from '../../features/medicines/medicineSelectors';
import { deleteMember, planMemberDeletion } from '../../features/members/deleteMember';
import type { Member } from '../../features/members/memberSchema';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import { showToast } from '../../features/toasts/showToast';
import { omitByIds } from '../../shared/lib/records';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import { Dialog } from '../../shared/ui/Dialog';
import { Icon } from '../../shared/ui/Icon';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';

type DeleteMemberButtonProps = { member: Member; onDeleted: () => void };

type Consequence = { icon: LucideIcon; text: string };

const useConsequences = (memberId: string): Consequence[] => {
  const { t } = useTranslation('family');
  const medicines = useAppSelector(selectMedicines);
  const events = useAppSelector(selectEvents);
  const { medicineIds, eventIds } = planMemberDeletion({ medicines, events }, memberId);
  const sharedEvents = omitByIds(events, eventIds).filter(event =>
    event.memberIds.includes(memberId),
  );
  const groups = [
    { key: 'medicines', icon: Pill, count: medicineIds.length },
    { key: 'events', icon: CalendarX, count: eventIds.length },
    { key: 'sharedEvents', icon: Users, count: sharedEvents.length },
  ] as const;
  const consequences = groups
    .filter(({ count }) => count > 0)
    .map(({ key, icon, count }) => ({ icon, text: t(`deletion.${key}`, { count }) }));
  return consequences.length > 0
    ? consequences
    : [{ icon: CircleCheck, text: t('deletion.nothingElse') }];
};

const ConsequenceList = ({ consequences }: { consequences: Consequence[] }): ReactElement => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {consequences.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          {!isLargeText && <Icon icon={icon} tone="secondary" size={20} />}
          <Text>{text}</Text>
        </View>
      ))}
    </View>
  );
};

export const DeleteMemberButton = ({
  member,
  onDeleted,
}: DeleteMemberButtonProps): ReactElement => {
  const { t } = useTranslation(['family', 'common']);
  const dispatch = useAppDispatch();
  const consequences = useConsequences(member.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    setIsDeleting(true);
    const { isOk } = await dispatch(deleteMember(member.id));
    setIsDeleting(false);
    if (isOk) {
      dispatch(showToast(t('deletion.done', { name: member.name })));
      onDeleted();
    }
  };

  return (
    <>
      <Button
        variant="danger"
        icon={Trash2}
        label={t('deletion.action')}
        isLoading={isDeleting}
        onPress={() => setIsDialogOpen(true)}
      />
      <Dialog
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        title={t('deletion.title', { name: member.name })}
        message={t('deletion.message')}
        buttons={[
          { label: t('deletion.confirm'), variant: 'danger', onPress: confirmDeletion },
          { label: t('common:cancel') },
        ]}
      >
        <ConsequenceList consequences={consequences} />
      </Dialog>
    </>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  list: {
    backgroundColor: colours.background,
    borderRadius: RADIUS.tile,
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.lg,
  },
  item: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
}));
