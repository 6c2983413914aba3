/** The scene as MapLibre layers, so that street names are drawn over its lines and avoid its pins. */

import type { Geometry } from 'geojson';
import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';

import type { MapPoint, MapScene } from '../src/components/map/mapScene';

export const ROUTE_SOURCE_ID = 'route';

const toPosition = ({ lat, lng }: MapPoint) => [lng, lat];

function createFeature(kind: string, geometry: Geometry) {
  return { type: 'Feature' as const, properties: { kind }, geometry };
}

export function createRouteSource({
  lines,
  pins,
  origin,
}: MapScene): GeoJSONSourceSpecification {
  const features = [
    ...lines.map(line =>
      createFeature(line.isEstimated ? 'estimate' : 'route', {
        type: 'LineString',
        coordinates: line.points.map(toPosition),
      }),
    ),
    createFeature('marker', {
      type: 'MultiPoint',
      coordinates: (origin ? [origin, ...pins] : pins).map(toPosition),
    }),
  ];
  return { type: 'geojson', data: { type: 'FeatureCollection', features } };
}

/** Matches the polylines in page.css, which these replace once the streets are visible. */
export function createRouteLayers({ colors }: MapScene): LayerSpecification[] {
  const createLayer = (
    id: string,
    kind: string,
    paint: LineLayerSpecification['paint'],
  ): LayerSpecification => ({
    id,
    type: 'line',
    source: ROUTE_SOURCE_ID,
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': colors.route, ...paint },
  });
  return [
    createLayer('route-casing', 'route', {
      'line-color': colors.routeCasing,
      'line-width': 8,
    }),
    createLayer('route', 'route', { 'line-width': 5 }),
    createLayer('estimate', 'estimate', {
      'line-width': 4,
      'line-dasharray': [1.5, 2.25],
    }),
  ];
}

/** Invisible text of a pin's size, which keeps labels from under the overlay's markers. */
export function createMarkerSpaceLayer(font: string): LayerSpecification {
  return {
    id: 'marker-space',
    type: 'symbol',
    source: ROUTE_SOURCE_ID,
    filter: ['==', ['get', 'kind'], 'marker'],
    layout: {
      'text-field': '00',
      'text-font': [font],
      'text-size': 22,
      'text-allow-overlap': true,
    },
    paint: { 'text-opacity': 0 },
  };
}
