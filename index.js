import { AppRegistry } from 'react-native';

import { name as componentName } from './app.json';
import { App } from './src/app/App';
import { refreshInBackground, startApp } from './src/app/startApp';
import { registerBackgroundRefresh } from './src/native/backgroundRefresh';
import { createNativeServices } from './src/native/createNativeServices';

// A notification button or a background refresh can start this bundle without mounting the app, so
// the store and every handler are created here, synchronously, and not in a component.
const services = createNativeServices();
const store = startApp(services);
registerBackgroundRefresh(() => refreshInBackground(store));

const Root = () => <App services={services} store={store} />;

AppRegistry.registerComponent(componentName, () => Root);
