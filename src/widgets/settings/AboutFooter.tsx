import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

// Metro bundles a JSON file whole, so this is not package.json. A test keeps the two equal.
import { version } from '../../../app.json';
import { SPACING } from '../../shared/theme/tokens';
import { AppMark } from '../../shared/ui/AppMark';
import { Text } from '../../shared/ui/Text';

export const AboutFooter = (): ReactElement => {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.footer}>
      <AppMark size={40} />
      <Text variant="label" isCentred style={styles.privacy}>
        {t('about.privacy')}
      </Text>
      <Text variant="secondary" tone="secondary">
        {t('about.version', { version })}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  privacy: { marginTop: SPACING.sm },
});
