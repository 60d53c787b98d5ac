import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type FieldErrorProps = { message?: string };

/** Renders nothing without a `message`. */
export const FieldError = ({ message }: FieldErrorProps): ReactElement | null => {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={styles.container}>
      <Icon icon={CircleAlert} tone="danger" size={SIZES.smallIcon} />
      <Text role="alert" aria-live="polite" variant="secondary" tone="danger">
        {message}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs },
});
