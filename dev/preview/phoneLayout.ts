import { I18nManager } from 'react-native';

// In a right-to-left layout React Native swaps left and right, and a browser does not.
const PHONE_CSS = `
  [dir='auto'] { direction: rtl; }
  .text-left { text-align: right !important; }
  .text-right { text-align: left !important; }
  [role='switch'] > [aria-hidden]:last-child { transform: scaleX(-1); }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
  html, body { overscroll-behavior: none; }
  body { background: #2b2b2b; }
  #root { max-width: 430px; margin: 0 auto; overflow: hidden; }
`;

/** react-native-web reads the direction of logical styles from this prop. */
export const rightToLeftProps: object = { dir: 'rtl' };

/** Makes the page lay out as a right-to-left phone does. */
export function applyPhoneLayout(): void {
  document.documentElement.dir = 'rtl';
  const style = document.createElement('style');
  style.textContent = PHONE_CSS;
  document.head.append(style);
  Object.assign(I18nManager, { isRTL: true, getConstants: () => ({ isRTL: true }) });
}
