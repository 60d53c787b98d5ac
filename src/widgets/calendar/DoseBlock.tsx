import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type DoseSlot,
  type DoseSlotStatus,
  summariseDoses,
} from '../../features/calendar/doseSlots';
import { selectNowDateTime } from '../../features/clock/clockSlice';
import { formatAmount } from '../../features/localisation/formatAmount';
import { selectMedicines } from '../../features/medicines/medicineSelectors';
import { selectMembers } from '../../features/members/memberSelectors';
import { useAppSelector } from '../../features/store/hooks';
import { findById } from '../../shared/lib/records';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import type { Tone } from '../../shared/theme/tones';
import { getTimePart } from '../../shared/time/localDateTime';
import { useFormatTime } from '../../shared/time/useFormatTime';
import { Icon } from '../../shared/ui/Icon';
import { joinLabels } from '../../shared/ui/joinLabels';
import { ScalePressable } from '../../shared/ui/ScalePressable';
import { Text } from '../../shared/ui/Text';
import { useIsLargeText } from '../../shared/ui/useIsLargeText';
import { AvatarStack } from './AvatarStack';
import { DoseSheet } from './DoseSheet';

type DoseBlockProps = { doses: DoseSlot['doses']; width: number; textScale: number };

const STATUS_ICONS: Record<DoseSlotStatus, { icon: LucideIcon; tone: Tone }> = {
  due: { icon: BellRing, tone: 'warning' },
  missed: { icon: CircleAlert, tone: 'danger' },
  upcoming: { icon: Clock, tone: 'secondary' },
  skipped: { icon: CircleMinus, tone: 'secondary' },
  taken: { icon: CircleCheck, tone: 'success' },
};

const MIN_TEXT_WIDTH = 110;

/** A pill for the doses of one time of day. It opens them in a sheet. */
export const DoseBlock = ({ doses, width, textScale }: DoseBlockProps): ReactElement => {
  const { t } = useTranslation(['calendar', 'doses']);
  const styles = useStyles();
  const formatTime = useFormatTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const medicines = useAppSelector(selectMedicines);
  const { status, count } = summariseDoses(doses, useAppSelector(selectNowDateTime));
  const members = useAppSelector(selectMembers).filter(({ id }) =>
    doses.some(({ medicineId }) => findById(medicines, medicineId)?.memberId === id),
  );
  const [{ medicineId, amount, unit, scheduledAt }] = doses;
  const lineCount = useIsLargeText() ? 2 : 1;
  const isSingle = doses.length === 1;
  const statusText = t(`doses.statuses.${status}`);
  const summary =
    count === doses.length
      ? t(`doses.all.${status}`, { total: doses.length })
      : t('doses.some', { count, total: doses.length, status: statusText });
  const text = isSingle
    ? t('doses:title', {
        medicine: findById(medicines, medicineId)?.name,
        amount: formatAmount(amount, unit),
      })
    : summary;

  return (
    <>
      <ScalePressable
        aria-label={joinLabels(
          text,
          formatTime(getTimePart(scheduledAt)),
          isSingle ? statusText : undefined,
          ...members.map(({ name }) => name),
        )}
        onPress={() => setIsSheetOpen(true)}
        style={styles.target}
      >
        <View style={[styles.pill, status === 'due' && styles.duePill]}>
          <AvatarStack members={members} availableWidth={width / 3} />
          {width >= MIN_TEXT_WIDTH * textScale && (
            <Text variant="secondary" numberOfLines={lineCount} style={styles.text}>
              {text}
            </Text>
          )}
          <Icon {...STATUS_ICONS[status]} size={SIZES.smallIcon} />
        </View>
      </ScalePressable>
      <DoseSheet isOpen={isSheetOpen} doses={doses} onClose={() => setIsSheetOpen(false)} />
    </>
  );
};

const useStyles = createThemedStyles(({ colours, hues }) => ({
  target: { alignSelf: 'flex-start', flex: 1, maxWidth: '100%', minWidth: SIZES.touchTarget },
  pill: {
    alignItems: 'center',
    backgroundColor: colours.surface,
    borderColor: colours.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: 7,
    paddingVertical: SPACING.xs,
  },
  duePill: { backgroundColor: hues.warning.tint, borderColor: hues.warning.fill },
  text: { fontWeight: '500' },
}));
