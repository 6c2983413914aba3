import type { GeolocationOptions } from '@react-native-community/geolocation';

import { createLocation } from './location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const POSITION = { lat: -34.9, lng: -56.15 };

const setUpLocation = (
  statuses: Record<string, string>,
  hasFix: (options: GeolocationOptions) => boolean = () => true,
) => {
  const geolocation = {
    setRNConfiguration: jest.fn(),
    getCurrentPosition: jest.fn((onSuccess, onError, options) =>
      hasFix(options)
        ? onSuccess({ coords: { latitude: -34.9, longitude: -56.15 } })
        : onError({ code: 3 }),
    ),
  };
  const permissions = {
    checkMultiple: jest.fn().mockResolvedValue(statuses),
    requestMultiple: jest.fn().mockResolvedValue(statuses),
  };
  const platform = 'android';
  const location = createLocation({ geolocation, permissions, platform });
  return { location, permissions };
};

test.each([
  [{ [FINE]: 'denied', [COARSE]: 'granted' }, 'granted'],
  [{ [FINE]: 'blocked', [COARSE]: 'blocked' }, 'denied'],
])('the answer %j is %s', async (statuses, expected) => {
  const { location } = setUpLocation(statuses);

  expect(await location.requestPermission()).toBe(expected);
});

test('without permission there is no position and no prompt', async () => {
  const { location, permissions } = setUpLocation({ [FINE]: 'denied' });

  expect(await location.getPosition()).toBeNull();
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
});

test('an earlier grant is read without a prompt', async () => {
  const { location, permissions } = setUpLocation({ [COARSE]: 'granted' });

  expect(await location.isPermitted()).toBe(true);
  expect(permissions.requestMultiple).not.toHaveBeenCalled();
});

test('a fix is returned as coordinates', async () => {
  const { location } = setUpLocation({ [FINE]: 'granted' });

  expect(await location.getPosition()).toEqual(POSITION);
});

test('without GPS, the network position is used', async () => {
  const { location } = setUpLocation(
    { [COARSE]: 'granted' },
    options => !options.enableHighAccuracy,
  );

  expect(await location.getPosition()).toEqual(POSITION);
});

test('without any fix, the position is null', async () => {
  const { location } = setUpLocation({ [FINE]: 'granted' }, () => false);

  expect(await location.getPosition()).toBeNull();
});
