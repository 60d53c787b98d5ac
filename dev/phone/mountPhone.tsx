import { AppRegistry } from 'react-native';

import { name as componentName } from '../../app.json';
import { App } from '../../src/app/App';
import { applyFontScale } from './applyFontScale';
import { ignoreClicksAfterDrags } from './ignoreClicksAfterDrags';
import { openPreviewPhone } from './openPreviewPhone';
import type { PreviewPhone } from './PreviewPhone';
import { SystemBars } from './SystemBars';

declare global {
  interface Window {
    /** Set in the phone's window once the app has started. The controls and the tests drive it. */
    phone?: PreviewPhone;
  }
}

export const mountPhone = async (rootTag: HTMLElement): Promise<void> => {
  // Lists measure their rows once, so the fonts must be ready before the first layout.
  const [phone] = await Promise.all([
    openPreviewPhone(),
    ...Array.from(document.fonts).map(font => font.load()),
  ]);
  applyFontScale(phone.settings.fontScale);
  ignoreClicksAfterDrags();

  const Root = () => (
    <>
      <App services={phone.services} store={phone.store} />
      <SystemBars phone={phone} />
    </>
  );
  AppRegistry.registerComponent(componentName, () => Root);
  AppRegistry.runApplication(componentName, { rootTag });
  window.phone = phone;
};
