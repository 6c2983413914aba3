import { renderHook } from '@testing-library/react-native';

import { createProviders } from '../../test/render';
import type { Coordinates } from '../services/deviceServices';
import { useRouteLines } from './useRouteLines';

const BASE = { lat: -34.89, lng: -56.16 };
const FIRST_JOB = { lat: -34.91, lng: -56.15 };
const SECOND_JOB = { lat: -34.9, lng: -56.19 };

const getOfflineLines = async (stops: Coordinates[]) => {
  const { wrapper } = await createProviders();
  return renderHook(() => useRouteLines(stops), { wrapper }).result.current;
};

test('offline, stops are joined by straight, estimated lines', async () => {
  expect(await getOfflineLines([BASE, FIRST_JOB, SECOND_JOB])).toEqual([
    { points: [BASE, FIRST_JOB], isEstimated: true },
    { points: [FIRST_JOB, SECOND_JOB], isEstimated: true },
  ]);
});

test('consecutive stops at one address have no line', async () => {
  expect(await getOfflineLines([FIRST_JOB, { ...FIRST_JOB }])).toEqual([]);
});
