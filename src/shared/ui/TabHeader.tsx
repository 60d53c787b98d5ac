import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../theme/tokens';
import { Text } from './Text';

type TabHeaderProps = {
  /** A string is shown as the large title. */
  title: string | ReactElement;
  right?: ReactNode;
  /** Uses light text. The parent draws the gradient. */
  isOnGradient?: boolean;
};

/** Large titles are already readable, and must leave room for the control beside them. */
const MAX_TITLE_FONT_SCALE = 1.3;

export const TabHeader = ({ title, right, isOnGradient = false }: TabHeaderProps): ReactElement => {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <View style={styles.title}>
        {typeof title === 'string' ? (
          <Text
            variant="title"
            tone={isOnGradient ? 'onGradient' : 'primary'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            isHeader
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {right}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  title: {
    alignItems: 'flex-start',
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
});
