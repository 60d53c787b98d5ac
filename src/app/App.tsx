import { type ReactElement, useState } from 'react';
import { StatusBar } from 'react-native';
import { Provider } from 'react-redux';

import type { Services } from '../shared/services/Services';
import { ServicesContext } from '../shared/services/ServicesContext';
import { useTheme } from '../shared/theme/useTheme';
import { UiProviders } from '../shared/ui/UiProviders';
import { ToastHost } from '../widgets/toasts/ToastHost';
import { AppContent } from './AppContent';
import type { AppStore } from './store';

type AppProps = { services: Services; store: AppStore };

const ROUTES_WITH_FLOATING_BUTTON = ['Calendar', 'Medicines', 'Family'];

export const App = ({ services, store }: AppProps): ReactElement => {
  const { scheme } = useTheme();
  const [routeName, setRouteName] = useState<string>();
  const hasFloatingButton = ROUTES_WITH_FLOATING_BUTTON.includes(routeName ?? '');
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <UiProviders foreground={<ToastHost hasFloatingButton={hasFloatingButton} />}>
          <AppContent onRouteChange={setRouteName} />
        </UiProviders>
      </Provider>
    </ServicesContext>
  );
};
