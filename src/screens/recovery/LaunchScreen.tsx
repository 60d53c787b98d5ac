import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppMark } from '../../shared/ui/AppMark';
import { Screen } from '../../shared/ui/Screen';

/** The size of the mark on the native launch screens. */
const MARK_SIZE = 96;

/** Repeats the native launch screen, so that nothing moves while the store loads. */
export const LaunchScreen = (): ReactElement => {
  const { t } = useTranslation('recovery');
  return (
    <Screen>
      <View accessible role="progressbar" aria-label={t('opening')} style={styles.centre}>
        <AppMark size={MARK_SIZE} />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  centre: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
