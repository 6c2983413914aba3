import { useEffect, useState } from 'react';

import type { MapLine } from '../components/map/mapScene';
import type { ApiClient } from '../services/api/apiClient';
import { catchApiError } from '../services/api/errors';
import type { Coordinates } from '../services/deviceServices';
import { isSamePoint } from '../utils/scheduling';
import { useApi } from './useApi';
import { useIsOnline } from './useIsOnline';

interface Leg {
  fromLat: number;
  fromLng: number;
  toLat: number;
  toLng: number;
}

const getLegKey = (leg: Leg) => Object.values(leg).join();

/** Skips consecutive stops at one position, which have no drive between them. */
const listLegs = (stops: Coordinates[]): Leg[] =>
  stops.flatMap((to, index) => {
    const from = stops[index - 1];
    return from && !isSamePoint(from, to)
      ? [{ fromLat: from.lat, fromLng: from.lng, toLat: to.lat, toLng: to.lng }]
      : [];
  });

/** A route ends on the road, so each end is continued to its pin. */
const createLine = (
  leg: Leg,
  roadPoints: Coordinates[] = [],
  isEstimated = true,
): MapLine => ({
  points: [
    { lat: leg.fromLat, lng: leg.fromLng },
    ...roadPoints,
    { lat: leg.toLat, lng: leg.toLng },
  ],
  isEstimated,
});

const loadLine = async (api: ApiClient, leg: Leg): Promise<MapLine | null> => {
  const result = await catchApiError(api.get('/routes', { query: leg }));
  if (!result.ok) {
    return null;
  }
  const roadPoints = result.data.line.map(([lng, lat]) => ({ lat, lng }));
  return createLine(leg, roadPoints, result.data.isEstimated);
};

/** Returns the lines between consecutive `stops`. Each is straight until its route has loaded. */
export const useRouteLines = (stops: Coordinates[]): MapLine[] => {
  const api = useApi();
  const isOnline = useIsOnline();
  const [loadedLines, setLoadedLines] = useState<Record<string, MapLine>>({});
  const legs = listLegs(stops);
  // Serialized, so that the effect depends on the values and not on the array's identity.
  const missingLegsJson = JSON.stringify(
    legs.filter(leg => !loadedLines[getLegKey(leg)]),
  );

  useEffect(() => {
    const missingLegs: Leg[] = JSON.parse(missingLegsJson);
    const loadMissingLines = async () => {
      const entries = await Promise.all(
        missingLegs.map(async leg => {
          const line = await loadLine(api, leg);
          return line ? [[getLegKey(leg), line] as const] : [];
        }),
      );
      // One update, so that the map fits its view once.
      setLoadedLines(lines => ({
        ...lines,
        ...Object.fromEntries(entries.flat()),
      }));
    };
    if (isOnline && missingLegs.length > 0) {
      loadMissingLines();
    }
  }, [api, isOnline, missingLegsJson]);

  return legs.map(leg => loadedLines[getLegKey(leg)] ?? createLine(leg));
};
