import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectToday } from '../../../features/clock/clockSlice';
import { describeSchedule } from '../../../features/medicines/describeMedicine';
import { getMedicinePhase } from '../../../features/medicines/medicinePhase';
import type { Medicine } from '../../../features/medicines/medicineSchema';
import { useMemberName } from '../../../features/members/useMemberName';
import { useAppSelector } from '../../../features/store/hooks';
import { joinDetails } from '../../../shared/lib/joinDetails';
import { SPACING } from '../../../shared/theme/tokens';
import { useFormatTime } from '../../../shared/time/useFormatTime';
import { Banner } from '../../../shared/ui/Banner';
import { Text } from '../../../shared/ui/Text';
import { useIsLargeText } from '../../../shared/ui/useIsLargeText';
import { MedicineTile } from '../MedicineTile';

type MedicineHeadingProps = {
  medicine: Medicine;
  /** Absent when the active member may not resume it. */
  onResume?: () => void;
};

/** A longer name is set smaller, so that it leaves room for the doses below. */
const MAX_TITLE_LENGTH = 24;
const MAX_TITLE_FONT_SCALE = 1.6;

const PHASE_BANNERS = {
  paused: { icon: Pause, hue: 'indigo' },
  finished: { icon: CircleCheck, hue: 'success' },
  discontinued: { icon: Ban, hue: 'indigo' },
} as const;

/** The medicine's name, and a banner when it is not in use. */
export const MedicineHeading = ({ medicine, onResume }: MedicineHeadingProps): ReactElement => {
  const { t } = useTranslation('medicines');
  const memberName = useMemberName(medicine.memberId);
  const phase = getMedicinePhase(medicine, useAppSelector(selectToday));
  const schedule = describeSchedule(medicine, useFormatTime());
  const isLargeText = useIsLargeText();
  const resumeAction = onResume && { label: t('actions.resume.label'), onPress: onResume };

  return (
    <>
      <View style={styles.row}>
        {!isLargeText && <MedicineTile medicine={medicine} size={64} />}
        <View style={styles.texts}>
          <Text
            variant={medicine.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            isHeader
          >
            {medicine.name}
          </Text>
          <Text tone="secondary">{joinDetails(memberName, medicine.strength)}</Text>
          <Text tone="secondary">{schedule}</Text>
        </View>
      </View>
      {phase !== 'active' && phase !== 'upcoming' && (
        <Banner
          {...PHASE_BANNERS[phase]}
          title={t(`phases.${phase}`)}
          message={t(`statusDescriptions.${phase}`)}
          action={phase === 'paused' ? resumeAction : undefined}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    flexDirection: 'row',
    gap: 14,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  texts: { flex: 1 },
});
