import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from '../theme/tokens';
import { OverlayOpenContext } from './OverlayLayer';
import { SheetScrollView } from './SheetScrollView';
import { Text } from './Text';
import { useIsLargeText } from './useIsLargeText';

export type SheetPanelProps = {
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** A tile or an avatar before the title. Large text takes its place. */
  leading?: ReactNode;
  children: ReactNode;
  /** Buttons after the content. */
  footer?: ReactNode;
  /** Asks before the user closes the sheet, and turns off closing by a swipe. */
  hasChanges?: boolean;
  /** Set it when the content handles vertical drags itself, as a wheel picker does. */
  hasOwnGestures?: boolean;
};

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// The library's background and handle announce themselves as sliders.
const SheetBackground = ({ style }: BottomSheetBackgroundProps): ReactElement => {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
};

const SheetHandle = (): ReactElement => {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
};

export const SheetPanel = ({
  onClose,
  title,
  subtitle,
  leading,
  children,
  footer,
  hasChanges = false,
  hasOwnGestures = false,
}: SheetPanelProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const isOpen = useContext(OverlayOpenContext);
  const sheetRef = useRef<BottomSheet>(null);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      // By default the content is one accessible element, which hides its controls from VoiceOver.
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ANIMATION_CONFIG}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enableContentPanningGesture={!hasOwnGestures}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={!hasChanges}
      keyboardBlurBehavior="restore"
      onClose={isOpen ? onClose : undefined}
      topInset={insets.top + SPACING.xl}
    >
      <SheetScrollView
        contentStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <View style={styles.header}>
          {!isLargeText && leading}
          <View style={styles.titles}>
            <Text variant="heading" isHeader>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="secondary" tone="secondary">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
        {children}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </SheetScrollView>
    </BottomSheet>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  background: {
    backgroundColor: colours.surface,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  handleArea: { alignItems: 'center', paddingBottom: SPACING.md, paddingTop: SPACING.sm },
  handle: { backgroundColor: colours.border, borderRadius: RADIUS.pill, height: 4, width: 36 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  titles: { flex: 1 },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
