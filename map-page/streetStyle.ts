/** The MapLibre style. Layer and kind names are those of server/vanward/geo/tiles/features.py. */

import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';

import type { MapScene } from '../src/components/map/mapScene';
import {
  createMarkerSpaceLayer,
  createRouteLayers,
  createRouteSource,
  ROUTE_SOURCE_ID,
} from './routeStyle';

export const SOURCE_ID = 'streets';
const MIN_TILE_ZOOM = 6;
const MAX_TILE_ZOOM = 14;
/** Declared in page.css. A style without a `glyphs` URL draws labels with the page's fonts. */
export const LABEL_FONT = 'Figtree';

/** Line widths in points at zoom 10, 14 and 18. */
type Widths = [number, number, number];

function scaleByZoom([far, middle, near]: Widths): ExpressionSpecification {
  // prettier-ignore
  return ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 14, middle, 18, near];
}

function matchKinds(kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

function createFillLayer(layer: string, color: string): LayerSpecification {
  return {
    id: layer,
    type: 'fill',
    source: SOURCE_ID,
    'source-layer': layer,
    paint: { 'fill-color': color },
  };
}

function createLineLayer(
  layer: string,
  kinds: string[],
  color: string,
  widths: Widths,
  idSuffix = '',
): LayerSpecification {
  return {
    id: kinds.join('-') + idSuffix,
    type: 'line',
    source: SOURCE_ID,
    'source-layer': layer,
    filter: matchKinds(kinds),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': scaleByZoom(widths) },
  };
}

function createRoadLayers({ colors }: MapScene): LayerSpecification[] {
  const mainRoads: [string[], string, Widths][] = [
    [['tertiary'], colors.mainRoad, [0.6, 5, 28]],
    [['secondary'], colors.mainRoad, [1, 6, 32]],
    [['primary', 'motorway'], colors.highway, [1.6, 7, 36]],
  ];
  return [
    createLineLayer('roads', ['service'], colors.street, [0, 1.2, 9]),
    createLineLayer('roads', ['street'], colors.street, [0.2, 3, 20]),
    ...mainRoads.map(([kinds, , [far, middle, near]]) =>
      createLineLayer(
        'roads',
        kinds,
        colors.roadCasing,
        [far + 0.6, middle + 1.5, near + 2],
        '-casing',
      ),
    ),
    ...mainRoads.map(road => createLineLayer('roads', ...road)),
  ];
}

function createLabelLayers({ colors }: MapScene): LayerSpecification[] {
  const layer = {
    type: 'symbol',
    source: SOURCE_ID,
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.land,
      'text-halo-width': 1.5,
    },
  } as const;
  const text = { 'text-field': '{name}', 'text-font': [LABEL_FONT] };
  const roadLayout = {
    ...text,
    'symbol-placement': 'line' as const,
    'text-size': scaleByZoom([10, 11, 14]),
    'text-padding': 6,
  };
  // Later layers win when labels collide.
  return [
    {
      ...layer,
      id: 'street-names',
      'source-layer': 'roads',
      minzoom: 13.3,
      filter: matchKinds(['service', 'street', 'tertiary']),
      layout: roadLayout,
    },
    {
      ...layer,
      id: 'main-road-names',
      'source-layer': 'roads',
      filter: matchKinds(['secondary', 'primary', 'motorway']),
      layout: roadLayout,
    },
    {
      ...layer,
      id: 'district-names',
      'source-layer': 'places',
      maxzoom: 14.5,
      filter: matchKinds(['district']),
      layout: {
        ...text,
        'text-size': 10.5,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.06,
        'text-max-width': 8,
        'text-padding': 10,
      },
    },
    {
      ...layer,
      id: 'town-names',
      'source-layer': 'places',
      maxzoom: 12,
      filter: matchKinds(['town', 'city']),
      layout: {
        ...text,
        'text-size': ['match', ['get', 'kind'], 'city', 15, 12],
        'symbol-sort-key': ['match', ['get', 'kind'], 'city', 0, 1],
      },
    },
  ];
}

export function createStreetStyle(scene: MapScene): StyleSpecification {
  const { land, park, water } = scene.colors;
  return {
    version: 8,
    transition: { duration: 0 },
    sources: {
      [ROUTE_SOURCE_ID]: createRouteSource(scene),
      [SOURCE_ID]: {
        type: 'vector',
        tiles: [scene.tileUrlTemplate],
        minzoom: MIN_TILE_ZOOM,
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': land } },
      createFillLayer('parks', park),
      createFillLayer('water', water),
      createLineLayer('waterways', ['stream'], water, [0, 1.2, 5]),
      createLineLayer('waterways', ['river'], water, [0.8, 3, 14]),
      ...createRoadLayers(scene),
      ...createRouteLayers(scene),
      ...createLabelLayers(scene),
      createMarkerSpaceLayer(LABEL_FONT),
    ],
  };
}
