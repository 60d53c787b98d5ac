import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pill from 'lucide-react-native/icons/pill';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { StackHeader } from '../../shared/ui/StackHeader';

/** Replaces a screen whose member has been deleted. */
export const MissingMember = (): ReactElement => {
  const { t } = useTranslation('family');
  return (
    <Screen>
      <StackHeader />
      <ScreenBody>
        <EmptyState
          icons={[CalendarDays, UserX, Pill]}
          title={t('missing.title')}
          message={t('missing.message')}
        />
      </ScreenBody>
    </Screen>
  );
};
