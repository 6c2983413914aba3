import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  DEVICE_STATE_KEY,
  updateDeviceState,
  type DeviceState,
} from '../device/deviceState';
import { ActionButton, OptionRow, Section } from './controls';
import { usePanel } from './panelContext';

const PERMISSION_OPTIONS = {
  Allow: 'granted',
  Deny: 'denied',
  Ask: 'undetermined',
} as const;

const reinstallApp = async () => {
  await AsyncStorage.clear();
  localStorage.removeItem(DEVICE_STATE_KEY);
  location.reload();
};

export const PhoneSection = () => {
  const { device, resumeApp, restartApp } = usePanel();

  // A user changes these in the phone's settings, then returns to the app.
  const changeSettings = (changes: Partial<DeviceState>) => {
    updateDeviceState(changes);
    resumeApp();
  };

  return (
    <Section title="Phone">
      <OptionRow
        label="Network"
        options={{ Online: false, Offline: true }}
        value={device.isOffline}
        onChange={isOffline => updateDeviceState({ isOffline })}
      />
      <OptionRow
        label="Notifications"
        options={PERMISSION_OPTIONS}
        value={device.notificationPermission}
        onChange={notificationPermission =>
          changeSettings({ notificationPermission })
        }
      />
      <OptionRow
        label="Exact alarms"
        options={{ Allow: true, Deny: false }}
        value={device.areExactAlarmsAllowed}
        onChange={areExactAlarmsAllowed =>
          changeSettings({ areExactAlarmsAllowed })
        }
      />
      <OptionRow
        label="Location"
        options={PERMISSION_OPTIONS}
        value={device.locationPermission}
        onChange={locationPermission => changeSettings({ locationPermission })}
      />
      <OptionRow
        label="Locale"
        options={{ Browser: null, 'en-US': 'en-US', 'es-UY': 'es-UY' }}
        value={device.languageTag}
        onChange={languageTag => {
          updateDeviceState({ languageTag });
          restartApp();
        }}
      />
      <div className="buttons">
        <button onClick={resumeApp}>Resume</button>
        <button onClick={restartApp}>Restart</button>
        <ActionButton label="Reinstall" action={reinstallApp} />
      </div>
    </Section>
  );
};
