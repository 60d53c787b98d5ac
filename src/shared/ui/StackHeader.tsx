import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

export type StackHeaderProps = {
  title?: string;
  /** Icon buttons at the right edge. */
  right?: ReactNode;
  /** Defaults to the navigator's back action. */
  onBack?: () => void;
};

export const StackHeader = ({ title, right, onBack }: StackHeaderProps): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}>
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        variant="plain"
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.title}>
        {Boolean(title) && (
          <Text variant="heading" numberOfLines={2} isHeader>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{right}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  title: { flex: 1 },
  actions: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
});
