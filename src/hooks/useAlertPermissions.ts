import { permissionsRead } from '../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useDeviceServices } from './useDeviceServices';

/** `permissions` is null until first read, and is read again on every resume. */
export const useAlertPermissions = () => {
  const dispatch = useAppDispatch();
  const { alerts } = useDeviceServices();
  const permissions = useAppSelector(state => state.alerts.permissions);
  // The system shows its prompt only once. After that, only its settings can enable alerts.
  const canPrompt = permissions?.notifications === 'undetermined';

  const enableAlerts = async () => {
    if (canPrompt) {
      dispatch(permissionsRead(await alerts.requestPermission()));
    } else {
      await alerts.openNotificationSettings();
    }
  };

  return { permissions, canPrompt, enableAlerts };
};
