import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type LoadingStateProps = { message?: string };

export const LoadingState = ({ message }: LoadingStateProps): ReactElement => {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('loading')}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden color={colours.accent} size="large" />
      {Boolean(message) && (
        <Text tone="secondary" isCentred>
          {message}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.md,
    justifyContent: 'center',
    padding: SPACING.xl,
  },
});
