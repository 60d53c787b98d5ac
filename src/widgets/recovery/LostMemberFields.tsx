import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectEvents } from '../../features/events/eventSelectors';
import { selectMedicines } from '../../features/medicines/medicineSelectors';
import { MEMBER_ROLES } from '../../features/members/memberSchema';
import { getPlaceholderColour, getPlaceholderName } from '../../features/members/placeholderMember';
import type { RecreatedFamily } from '../../features/members/recreateMembers';
import { useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/Avatar';
import { ControlledTextField } from '../../shared/ui/ControlledTextField';
import { SegmentedControl } from '../../shared/ui/SegmentedControl';
import { Text } from '../../shared/ui/Text';

type LostMemberFieldsProps = { control: Control<RecreatedFamily>; index: number; memberId: string };

const MAX_CLUE_NAME_COUNT = 3;

const joinNames = (names: string[]): string =>
  [...new Set(names)].slice(0, MAX_CLUE_NAME_COUNT).join(', ');

/** Describes the records that name the member, from which the user can tell who it is. */
const useClues = (memberId: string): string[] => {
  const { t } = useTranslation('recovery', { keyPrefix: 'lostMembers.clues' });
  const wasActive = useAppSelector(state => state.settings.activeMemberId === memberId);
  const medicines = useAppSelector(selectMedicines).filter(item => item.memberId === memberId);
  const events = useAppSelector(selectEvents).filter(item => item.memberIds.includes(memberId));
  const medicineNames = joinNames(medicines.map(({ name }) => name));
  const eventTitles = joinNames(events.map(({ title }) => title));
  return [
    wasActive ? t('wasActive') : '',
    medicineNames && t('medicines', { names: medicineNames }),
    eventTitles && t('events', { names: eventTitles }),
  ].filter(Boolean);
};

export const LostMemberFields = ({
  control,
  index,
  memberId,
}: LostMemberFieldsProps): ReactElement => {
  const { t } = useTranslation('recovery', { keyPrefix: 'lostMembers' });
  const clues = useClues(memberId);
  const typedName = useWatch({ control, name: `members.${index}.name` });
  const { field: role } = useController({ control, name: `members.${index}.role` });
  const placeholder = getPlaceholderName(index);
  const position = index + 1;

  return (
    <View style={styles.member}>
      <Avatar name={typedName?.trim() || String(position)} colour={getPlaceholderColour(index)} />
      <View style={styles.fields}>
        <ControlledTextField
          control={control}
          name={`members.${index}.name`}
          label={t('name', { position })}
          isLabelHidden
          placeholder={placeholder}
          autoCapitalize="words"
          autoCorrect={false}
        />
        {clues.length > 0 && (
          <Text variant="secondary" tone="secondary" style={styles.clues}>
            {clues.join('\n')}
          </Text>
        )}
        <SegmentedControl
          label={t('role', { position })}
          options={MEMBER_ROLES.map(value => ({ value, label: t(`roles.${value}`) }))}
          value={role.value}
          onChange={role.onChange}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  member: { flexDirection: 'row', gap: SPACING.md },
  fields: { flex: 1, gap: SPACING.sm },
  clues: { paddingHorizontal: SPACING.lg },
});
