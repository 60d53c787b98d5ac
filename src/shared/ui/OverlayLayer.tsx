import { createContext, type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { ANIMATION_DURATION_MS } from '../theme/tokens';
import { useOverlayStack } from './OverlayStackContext';
import { useAnnouncement } from './useAnnouncement';
import { useIsScreenFocused } from './useIsScreenFocused';

export type OverlayProps = {
  isOpen: boolean;
  /** Called for a press on the backdrop, the Android back button and the VoiceOver escape. */
  onClose: () => void;
  label: string;
  children: ReactNode;
};

/** False while the enclosing overlay plays its closing animation. */
export const OverlayOpenContext = createContext(false);

/** Registers an open overlay, and returns whether it is the top one. */
const useIsTopOverlay = (isOpen: boolean): boolean => {
  const id = useId();
  const { openIds, setOpenIds } = useOverlayStack();
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    setOpenIds(ids => [...ids, id]);
    return () => setOpenIds(ids => ids.filter(otherId => otherId !== id));
  }, [id, isOpen, setOpenIds]);
  return openIds.at(-1) === id;
};

/** Returns an opacity that fades in on mount, and out when `isOpen` becomes false. */
export const useOverlayFade = (isOpen: boolean): ReturnType<typeof useAnimatedStyle<ViewStyle>> => {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isOpen, opacity]);
  return useAnimatedStyle<ViewStyle>(() => ({ opacity: opacity.get() }));
};

/**
 * The backdrop and the modal behaviour of an `Overlay`. While another screen covers its own, as
 * after a tap on a reminder, it is hidden but stays mounted, so that typed text is kept.
 */
export const OverlayLayer = ({ isOpen, onClose, label, children }: OverlayProps): ReactElement => {
  const { t } = useTranslation();
  const styles = useStyles();
  const fadeStyle = useOverlayFade(isOpen);
  const isScreenFocused = useIsScreenFocused();
  const isTop = useIsTopOverlay(isOpen && isScreenFocused);
  useAnnouncement(label);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop, onClose]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isTop}
      accessibilityElementsHidden={!isTop}
      importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}
      onAccessibilityEscape={onClose}
      style={[
        StyleSheet.absoluteFill,
        !isOpen && styles.closing,
        !isScreenFocused && styles.hidden,
      ]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={() => onClose()}
          style={styles.backdrop}
        />
      </Animated.View>
      <OverlayOpenContext value={isOpen}>{children}</OverlayOpenContext>
    </View>
  );
};

const useStyles = createThemedStyles(({ colours }) => ({
  backdrop: { backgroundColor: colours.backdrop, flex: 1 },
  // Absorbs the second tap of a double tap.
  closing: { pointerEvents: 'box-only' },
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
}));
