import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, View } from 'react-native';

import { selectTodayDoses } from '../../features/doses/dayDoses';
import { selectMedicines } from '../../features/medicines/medicineSelectors';
import { selectActiveMember, selectMembers } from '../../features/members/memberSelectors';
import { canLogDoses, canManageFamily } from '../../features/members/permissions';
import { useAppSelector } from '../../features/store/hooks';
import { sortBy } from '../../shared/lib/records';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { FLOATING_BUTTON_CLEARANCE } from '../../shared/ui/FloatingAddButton';
import { Gradient } from '../../shared/ui/Gradient';
import { SCREEN_CONTENT_STYLE } from '../../shared/ui/ScreenBody';
import { SectionHeading } from '../../shared/ui/SectionHeading';
import { TabHeader } from '../../shared/ui/TabHeader';
import { DoseList } from '../doses/DoseList';
import { DoseProgressCard } from '../doses/DoseProgressCard';
import { MemberSwitcher } from '../members/MemberSwitcher';
import { ReminderBanner } from '../reminders/ReminderBanner';
import { MemberMedicines } from './MemberMedicines';

/** The Medicines tab of a family that has medicines. A child's own doses and medicines come first. */
export const MedicinesOverview = (): ReactElement => {
  const { t } = useTranslation(['common', 'doses']);
  const styles = useStyles();
  const isFocused = useIsFocused();
  const members = useAppSelector(selectMembers);
  const activeMember = useAppSelector(selectActiveMember);
  const medicines = useAppSelector(selectMedicines);
  const doses = useAppSelector(selectTodayDoses);

  const loggableIds = medicines
    .filter(medicine => canLogDoses(activeMember, medicine))
    .map(({ id }) => id);
  const loggableDoses = doses.filter(({ medicineId }) => loggableIds.includes(medicineId));
  const otherDoses = doses.filter(({ medicineId }) => !loggableIds.includes(medicineId));
  const orderedMembers = canManageFamily(activeMember)
    ? members
    : sortBy(members, member => Number(member !== activeMember));

  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={styles.backdrop}>
        <Gradient direction="horizontal" />
      </View>
      <TabHeader title={t('tabs.Medicines')} right={<MemberSwitcher isOnGradient />} isOnGradient />
      {/* The key skips the answer delay of `DoseList` when another member takes over. */}
      <ScrollView
        key={activeMember?.id}
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        <DoseProgressCard doses={loggableDoses} />
        <View style={styles.panel}>
          <ReminderBanner />
          {loggableDoses.length > 0 && (
            <>
              <SectionHeading title={t('doses:today')} />
              <DoseList doses={loggableDoses} testID="todayDoses" />
            </>
          )}
          {otherDoses.length > 0 && (
            <>
              <SectionHeading title={t('doses:familyToday')} />
              <DoseList doses={otherDoses} />
            </>
          )}
          {orderedMembers.map(member => (
            <MemberMedicines key={member.id} member={member} />
          ))}
        </View>
      </ScrollView>
    </>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  // Stops short of the bottom edge, so that scrolling past the end shows the plain background.
  backdrop: { height: '65%', left: 0, position: 'absolute', right: 0, top: 0 },
  scrollView: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.xs },
  panel: {
    ...SCREEN_CONTENT_STYLE,
    backgroundColor: colours.background,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
    paddingTop: SPACING.md,
  },
}));
