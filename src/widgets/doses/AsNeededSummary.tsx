import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectNow } from '../../features/clock/clockSlice';
import { selectRecentDoses } from '../../features/doses/doseSelectors';
import { summariseAsNeededDoses } from '../../features/doses/doseSpacing';
import { useFormatInstant } from '../../features/localisation/useFormatInstant';
import type { Medicine } from '../../features/medicines/medicineSchema';
import { selectCanLogDoses } from '../../features/members/memberSelectors';
import { useMemberName } from '../../features/members/useMemberName';
import { useAppSelector } from '../../features/store/hooks';
import { SPACING } from '../../shared/theme/tokens';
import { Badge } from '../../shared/ui/Badge';
import { Button, type ButtonVariant } from '../../shared/ui/Button';
import { Text } from '../../shared/ui/Text';
import { LogDoseSheet } from './LogDoseSheet';
import { useDescribeTakenDose } from './useDescribeTakenDose';

type AsNeededSummaryProps = { medicine: Medicine; buttonVariant: ButtonVariant };

/** What to know before giving an as-needed medicine, and the button that logs it. */
export const AsNeededSummary = ({
  medicine,
  buttonVariant,
}: AsNeededSummaryProps): ReactElement => {
  const { t } = useTranslation('doses');
  const describeTakenDose = useDescribeTakenDose();
  const formatInstant = useFormatInstant();
  const member = useMemberName(medicine.memberId);
  const now = useAppSelector(selectNow);
  const doses = useAppSelector(state => selectRecentDoses(state, medicine.id));
  const canLogDoses = useAppSelector(state => selectCanLogDoses(state, medicine));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { lastDose, countIn24Hours, nextAllowedAtMs } = summariseAsNeededDoses(
    medicine,
    doses,
    now.instantMs,
  );
  const { schedule } = medicine;
  const maximum = schedule.type === 'asNeeded' ? schedule.dailyMaximumCount : null;

  return (
    <>
      <View style={styles.summary}>
        <Text variant="secondary" tone="secondary">
          {t('asNeeded.lastDose')}
        </Text>
        <Text variant="label">
          {lastDose ? describeTakenDose(lastDose) : t('asNeeded.noRecentDose')}
        </Text>
        <View style={styles.badges}>
          <Badge
            label={
              maximum
                ? t('asNeeded.countOfMaximum', { doseCount: countIn24Hours, maximum })
                : t('asNeeded.count', { count: countIn24Hours })
            }
          />
          {nextAllowedAtMs !== null && (
            <Badge
              label={t('asNeeded.nextAllowed', { when: formatInstant(nextAllowedAtMs) })}
              hue="warning"
              icon={Clock}
            />
          )}
        </View>
      </View>
      {canLogDoses && (
        <Button
          label={t('asNeeded.log')}
          aria-label={t('asNeeded.logLabel', { medicine: medicine.name, member })}
          variant={buttonVariant}
          icon={Plus}
          isCompact
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      <LogDoseSheet
        medicine={medicine}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  summary: { gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.xs },
});
