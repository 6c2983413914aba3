import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';

import { App } from '../App';
import { i18n } from '../src/i18n';
import { ACCOUNT_KEY } from '../src/store/persistence/storageKeys';
import { fireDueAlerts, startAlertTimer } from './device/alerts';
import { browserServices } from './device/browserServices';
import {
  getDeviceState,
  updateDeviceState,
  watchDeviceState,
} from './device/deviceState';
import { installFontScale } from './device/fontScale';
import { installOfflineSwitch } from './device/network';

/** Stores a session that the panel or a test obtained from the API. */
const applyPendingSignIn = async () => {
  const { pendingSignIn } = getDeviceState();
  if (pendingSignIn) {
    const { token, ...account } = pendingSignIn;
    await browserServices.storage.setMany({
      [ACCOUNT_KEY]: JSON.stringify(account),
    });
    updateDeviceState({ token, pendingSignIn: null });
  }
};

/** A phone's permissions and clock change while the app is in the background. */
const simulateResume = () => {
  // On resume the app cancels the pending alerts whose time has passed.
  fireDueAlerts();
  for (const visibilityState of ['hidden', 'visible']) {
    Object.defineProperty(document, 'visibilityState', {
      value: visibilityState,
      configurable: true,
    });
    flushSync(() => document.dispatchEvent(new Event('visibilitychange')));
  }
  Reflect.deleteProperty(document, 'visibilityState');
};

// BottomSheetTextInput calls this method, which react-native-web has under its former name.
TextInput.State.currentlyFocusedInput = TextInput.State
  .currentlyFocusedField as never;

document.documentElement.classList.toggle('framed', window !== window.top);
window.device = {
  getState: getDeviceState,
  updateState: updateDeviceState,
  simulateResume,
};
watchDeviceState(
  'languageTag',
  tag => tag && i18n.changeLanguage(tag.slice(0, 2)),
);
installOfflineSwitch(browserServices.apiUrl);
installFontScale();
startAlertTimer();

applyPendingSignIn().then(() =>
  createRoot(document.getElementById('root')!).render(
    <App services={browserServices} />,
  ),
);
