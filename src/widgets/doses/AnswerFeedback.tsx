import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { DoseState } from '../../features/doses/doseLogSchema';
import { createThemedStyles } from '../../shared/theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../shared/theme/tokens';
import { Text } from '../../shared/ui/Text';
import { DoseStateIcon } from './DoseStateIcon';

type AnswerFeedbackProps = { state: DoseState; isCompact: boolean };

const CHECK_SPRING = { duration: 400, dampingRatio: 0.5 };

/** Replaces Take and Skip for a moment, so that the second tap of a double tap presses nothing. */
export const AnswerFeedback = ({ state, isCompact }: AnswerFeedbackProps): ReactElement => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const scale = useSharedValue(0);
  useEffect(() => scale.set(withSpring(1, CHECK_SPRING)), [scale]);
  const checkStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isTaken = state === 'taken';

  return (
    <View aria-hidden style={[styles.pill, isTaken && styles.taken]}>
      <Animated.View style={checkStyle}>
        <DoseStateIcon state={state} />
      </Animated.View>
      {!isCompact && (
        <Text variant="subheading" tone={isTaken ? 'success' : 'secondary'}>
          {t(isTaken ? 'states.taken' : 'states.skipped')}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours, hues }) => ({
  pill: {
    alignItems: 'center',
    backgroundColor: colours.inputBackground,
    borderRadius: RADIUS.control,
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.sm,
  },
  taken: { backgroundColor: hues.success.tint },
}));
