import type Geolocation from '@react-native-community/geolocation';
import type { PlatformOSType } from 'react-native';
import type {
  default as Permissions,
  Permission,
} from 'react-native-permissions';

import type { Coordinates, Location } from '../deviceServices';

const FIX_TIMEOUT_MS = 10_000;
const MAX_FIX_AGE_MS = 60_000;

const ANDROID_PERMISSIONS: Permission[] = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const IOS_PERMISSIONS: Permission[] = ['ios.permission.LOCATION_WHEN_IN_USE'];

interface LocationLibraries {
  geolocation: Pick<
    typeof Geolocation,
    'setRNConfiguration' | 'getCurrentPosition'
  >;
  permissions: Pick<typeof Permissions, 'checkMultiple' | 'requestMultiple'>;
  platform: PlatformOSType;
}

/**
 * Permissions go through react-native-permissions. Geolocation cannot check without prompting,
 * and on iOS its requestAuthorization calls back only when the status changes.
 */
export const createLocation = ({
  geolocation,
  permissions,
  platform,
}: LocationLibraries): Location => {
  const names = platform === 'android' ? ANDROID_PERMISSIONS : IOS_PERMISSIONS;
  geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
  });

  const requestFix = (enableHighAccuracy: boolean) =>
    new Promise<Coordinates | null>(resolve =>
      geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve(null),
        {
          enableHighAccuracy,
          timeout: FIX_TIMEOUT_MS,
          maximumAge: MAX_FIX_AGE_MS,
        },
      ),
    );

  const isPermitted = async () =>
    Object.values(await permissions.checkMultiple(names)).includes('granted');

  return {
    isPermitted,

    async requestPermission() {
      const statuses = await permissions.requestMultiple(names);
      return Object.values(statuses).includes('granted') ? 'granted' : 'denied';
    },

    async getPosition() {
      if (!(await isPermitted())) {
        return null;
      }
      // High accuracy on Android means GPS only, which fails indoors and without precise access.
      return (await requestFix(true)) ?? (await requestFix(false));
    },
  };
};
