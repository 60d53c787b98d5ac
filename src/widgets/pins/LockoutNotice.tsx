import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../shared/theme/tokens';
import { padNumber } from '../../shared/time/localDate';
import { Text } from '../../shared/ui/Text';
import { useAnnouncement } from '../../shared/ui/useAnnouncement';

type LockoutNoticeProps = { remainingSeconds: number };

const formatCountdown = (seconds: number): string =>
  `${Math.floor(seconds / secondsInMinute)}:${padNumber(seconds % secondsInMinute)}`;

/** Only the first line is announced, so that a screen reader does not speak every second. */
export const LockoutNotice = ({ remainingSeconds }: LockoutNoticeProps): ReactElement => {
  const { t } = useTranslation('pins');
  const styles = useStyles();
  useAnnouncement(t('unlock.locked'));
  return (
    <View style={styles.notice}>
      <Text role="alert" aria-live="polite" variant="secondary" isCentred>
        {t('unlock.locked')}
      </Text>
      <Text variant="heading" tone="warning" isCentred style={styles.countdown}>
        {t('unlock.countdown', { time: formatCountdown(remainingSeconds) })}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ hues }) => ({
  notice: {
    alignSelf: 'center',
    backgroundColor: hues.warning.tint,
    borderRadius: RADIUS.control,
    maxWidth: '100%',
    paddingHorizontal: SPACING.xl,
    paddingVertical: 10,
  },
  countdown: { fontVariant: ['tabular-nums'] },
}));
