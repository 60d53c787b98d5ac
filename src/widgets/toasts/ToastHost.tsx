import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { undoDose } from '../../features/doses/doseThunks';
import { useAppDispatch, useAppSelector } from '../../features/store/hooks';
import {
  selectToasts,
  type Toast as ToastRecord,
  toastDismissed,
} from '../../features/toasts/toastsSlice';
import { useServices } from '../../shared/services/ServicesContext';
import { SCREEN_GUTTER, SIZES, SPACING } from '../../shared/theme/tokens';
import { useOverlayStack } from '../../shared/ui/OverlayStackContext';
import { Toast } from '../../shared/ui/Toast';

type ToastHostProps = { hasFloatingButton: boolean };

const MAX_VISIBLE_COUNT = 3;
const ICONS = { success: CircleCheck, error: CircleAlert };

const ExpiringToast = ({ id, message, tone, expiresAtMs, undo }: ToastRecord): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const remainingMs = expiresAtMs - clock.getCurrentTimeMs();

  useEffect(() => {
    const timeoutId = setTimeout(() => dispatch(toastDismissed(id)), remainingMs);
    return () => clearTimeout(timeoutId);
  }, [dispatch, id, remainingMs]);

  const action = undo && {
    label: t('undo'),
    onPress: () => {
      dispatch(toastDismissed(id));
      dispatch(undoDose(undo));
    },
  };
  return <Toast icon={ICONS[tone]} message={message} action={action} />;
};

/**
 * Stacks the toasts, so that each dose keeps its Undo. They sit above the tab bar or a form's
 * footer, and rise with the keyboard, which stays open after a failed save. While a sheet is open
 * they move to the top, clear of its controls.
 */
export const ToastHost = ({ hasFloatingButton }: ToastHostProps): ReactElement => {
  const toasts = useAppSelector(selectToasts);
  const insets = useSafeAreaInsets();
  const hasOpenOverlay = useOverlayStack().openIds.length > 0;
  const bottom = insets.bottom + SIZES.tabBar + SPACING.lg + SPACING.xs;
  const position = hasOpenOverlay
    ? { top: insets.top + SPACING.xs }
    : [{ bottom }, hasFloatingButton && styles.besideButton];
  return (
    <KeyboardStickyView
      enabled={!hasOpenOverlay}
      offset={{ opened: insets.bottom }}
      style={[styles.host, position]}
    >
      {toasts.slice(-MAX_VISIBLE_COUNT).map(toast => (
        <ExpiringToast key={toast.id} {...toast} />
      ))}
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  host: {
    gap: SPACING.sm,
    left: SCREEN_GUTTER,
    pointerEvents: 'box-none',
    position: 'absolute',
    right: SCREEN_GUTTER,
  },
  besideButton: { right: SPACING.lg + SIZES.floatingButton + SPACING.sm },
});
