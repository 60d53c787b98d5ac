import { type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../theme/createThemedStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { OverlayOpenContext, useOverlayFade } from './OverlayLayer';
import { Text } from './Text';

export type DialogButton = {
  label: string;
  /** Runs after `onClose`. A button without it only closes the dialog. */
  onPress?: () => void;
  /** Defaults to `secondary`. */
  variant?: ButtonVariant;
  isDisabled?: boolean;
};

type DialogProps = {
  isOpen: boolean;
  /** Called for every button, the backdrop and the Android back button. */
  onClose: () => void;
  title: string;
  message?: string;
  /** From top to bottom. */
  buttons: readonly DialogButton[];
  /** Shown between the message and the buttons. */
  children?: ReactNode;
};

const DialogPanel = ({ onClose, title, message, buttons, children }: DialogProps): ReactElement => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fadeStyle = useOverlayFade(useContext(OverlayOpenContext));

  return (
    <View style={[styles.container, { marginBottom: insets.bottom, marginTop: insets.top }]}>
      <Animated.View style={[styles.panel, fadeStyle]}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <Text variant="heading" isCentred isHeader>
            {title}
          </Text>
          {Boolean(message) && (
            <Text tone="secondary" isCentred>
              {message}
            </Text>
          )}
          {children}
          <View style={styles.buttons}>
            {buttons.map(({ onPress, variant = 'secondary', ...button }) => (
              <Button
                key={button.label}
                {...button}
                variant={variant}
                onPress={() => {
                  onClose();
                  onPress?.();
                }}
              />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    </View>
  );
};

export const Dialog = (props: DialogProps): ReactElement => (
  <Overlay isOpen={props.isOpen} onClose={props.onClose} label={props.title}>
    <DialogPanel {...props} />
  </Overlay>
);

const useStyles = createThemedStyles(({ colours }) => ({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  panel: {
    backgroundColor: colours.surface,
    borderRadius: RADIUS.card,
    flexShrink: 1,
    maxWidth: 340,
    overflow: 'hidden',
    width: '100%',
  },
  content: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.xl },
  buttons: { gap: SPACING.sm, marginTop: SPACING.md },
}));
