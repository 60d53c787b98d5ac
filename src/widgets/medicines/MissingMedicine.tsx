import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../shared/ui/EmptyState';
import { Screen } from '../../shared/ui/Screen';
import { ScreenBody } from '../../shared/ui/ScreenBody';
import { StackHeader } from '../../shared/ui/StackHeader';
import { MEDICINE_ILLUSTRATION } from './formIcons';

export const MissingMedicine = (): ReactElement => {
  const { t } = useTranslation('medicines');
  return (
    <Screen>
      <StackHeader />
      <ScreenBody>
        <EmptyState
          icons={MEDICINE_ILLUSTRATION}
          title={t('detail.missingTitle')}
          message={t('detail.missingMessage')}
        />
      </ScreenBody>
    </Screen>
  );
};
