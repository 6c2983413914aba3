import { permissionsRead } from '../store/alertsSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { useDeviceServices } from './useDeviceServices';

/** `permissions` is null until first read, and is read again on every resume. */
export const useAlertPermissions = () => {
  const dispatch = useAppDispatch();
  const { alerts } = useDeviceServices();
  return {
    permissions: useAppSelector(state => state.alerts.permissions),
    requestPermission: async () => {
      dispatch(permissionsRead(await alerts.requestPermission()));
    },
  };
};
