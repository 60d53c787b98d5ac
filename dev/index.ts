import { mountControls } from './controls/mountControls';
import { mountPhone } from './phone/mountPhone';

// A narrow window is the phone's screen. A wide one shows the controls beside a frame that loads
// this same page, so that the window that the app measures is always the phone's.
const phoneWidthQuery = window.matchMedia('(max-width: 599px)');
phoneWidthQuery.addEventListener('change', () => window.location.reload());

const root = document.getElementById('root') as HTMLElement;
if (phoneWidthQuery.matches) {
  mountPhone(root);
} else {
  mountControls(root);
}
