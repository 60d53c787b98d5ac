import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import { SIZES, SPACING } from '../theme/tokens';
import type { Tone } from '../theme/tones';
import { joinLabels } from './joinLabels';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';
import { useIsNarrowWindow } from './useIsNarrowWindow';

type AgendaRowProps = {
  time: string;
  status: string;
  statusTone?: Tone;
  title: string;
  subtitle?: string;
  /** Strikes the title through. */
  isDone?: boolean;
  /** A tile or an icon. It is part of the pressable area, so it holds no control. */
  trailing?: ReactNode;
  /** Buttons below the text, outside the pressable area. Give each `flex: 1` to share the width. */
  footer?: ReactNode;
  onPress?: () => void;
  'aria-label'?: string;
  testID?: string;
};

const TIME_WIDTH = 58;
const TEXT_OFFSET = TIME_WIDTH + 1 + SPACING.md;

export const AgendaRow = ({
  time,
  status,
  statusTone = 'secondary',
  title,
  subtitle,
  isDone = false,
  trailing,
  footer,
  onPress,
  'aria-label': ariaLabel = joinLabels(title, time, status, subtitle),
  testID,
}: AgendaRowProps): ReactElement => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isWide = !useIsNarrowWindow();
  const content = (
    <>
      {!isLargeText && (
        <Text variant="label" tone="secondary" style={styles.time}>
          {time.replace('\u00a0', ' ')}
        </Text>
      )}
      <View style={[styles.texts, !isLargeText && styles.textsBesideTime]}>
        {isLargeText && (
          <Text variant="label" tone="secondary">
            {time}
          </Text>
        )}
        <Text variant="captionStrong" tone={statusTone}>
          {status}
        </Text>
        <Text
          variant="rowTitle"
          tone={isDone ? 'secondary' : 'primary'}
          style={isDone && styles.doneTitle}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="secondary" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  return (
    <View testID={testID}>
      {onPress ? (
        <ScalePressable aria-label={ariaLabel} onPress={() => onPress()} style={styles.row}>
          {content}
        </ScalePressable>
      ) : (
        <View accessible role="group" aria-label={ariaLabel} style={styles.row}>
          {content}
        </View>
      )}
      {Boolean(footer) && (
        <View
          style={[
            styles.footer,
            !isLargeText && styles.footerBesideTime,
            !isLargeText && isWide && styles.insetFooter,
          ]}
        >
          {footer}
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  row: { alignItems: 'center', flexDirection: 'row', paddingVertical: 10 },
  time: {
    flexShrink: 0,
    fontVariant: ['tabular-nums'],
    paddingRight: SPACING.xs,
    width: TIME_WIDTH,
  },
  texts: { flex: 1, paddingRight: SPACING.sm },
  textsBesideTime: { borderLeftColor: colours.border, borderLeftWidth: 1, paddingLeft: SPACING.md },
  doneTitle: { textDecorationLine: 'line-through' },
  footer: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.md },
  footerBesideTime: { paddingLeft: TEXT_OFFSET },
  // Leaves the column of the tile free, which is where a floating button lies over the list.
  insetFooter: { paddingRight: SIZES.touchTarget + SPACING.sm },
}));
