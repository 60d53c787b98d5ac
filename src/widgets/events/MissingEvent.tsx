import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { StackHeader } from '../../shared/ui/StackHeader';
import { CATEGORY_ICONS } from './categoryIcons';

/** The whole screen for an occurrence that no longer exists, as an old reminder can open. */
export const MissingEvent = (): ReactElement => {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader />
      <ScreenBody>
        <EmptyState
          icons={[CATEGORY_ICONS.health, CalendarX, CATEGORY_ICONS.sports]}
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.back'), onPress: navigation.goBack }}
        />
      </ScreenBody>
    </Screen>
  );
};
