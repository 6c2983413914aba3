/** The MapLibre layer under the overlay. */

import type { Map } from 'maplibre-gl';

import type { MapScene } from '../src/components/map/mapScene';
import { getElement } from './overlay';
import { createStreetStyle, SOURCE_ID } from './streetStyle';

const MAX_ZOOM = 18;
const TILE_RETRY_DELAY_MS = 10_000;

/** page.css shows the streets, or the notice over a plain grid, by this attribute. */
function setStreetsState(state: 'visible' | 'unavailable') {
  document.body.dataset.streets = state;
}

/** Returns null where MapLibre cannot start, as in a WebView without WebGL. */
export function createStreetMap(scene: MapScene): Map | null {
  let map: Map;
  try {
    map = new maplibregl.Map({
      container: getElement('streets'),
      style: createStreetStyle(scene),
      maxZoom: MAX_ZOOM,
      // The overlay's projection assumes a flat, north-up view.
      maxPitch: 0,
      dragRotate: false,
      keyboard: false,
      attributionControl: false,
      renderWorldCopies: false,
      // The streets are revealed on the first `idle` event, which a label fade would delay.
      fadeDuration: 0,
    });
  } catch {
    setStreetsState('unavailable');
    return null;
  }
  map.touchZoomRotate.disableRotation();
  trackTileLoading(map);
  return map;
}

function trackTileLoading(map: Map) {
  let retryTimer: number | undefined;

  function updateStreetsState() {
    const hasStreets = ['roads', 'water'].some(
      sourceLayer =>
        map.querySourceFeatures(SOURCE_ID, { sourceLayer }).length > 0,
    );
    setStreetsState(hasStreets ? 'visible' : 'unavailable');
  }

  map.on('idle', updateStreetsState);
  map.on('error', () => {
    // A failed tile triggers no repaint, and so no `idle` event.
    map.triggerRepaint();
    window.clearTimeout(retryTimer);
    retryTimer = window.setTimeout(
      () => map.refreshTiles(SOURCE_ID),
      TILE_RETRY_DELAY_MS,
    );
  });
}
