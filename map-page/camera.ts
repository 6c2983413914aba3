/** Web Mercator math, so that pins and lines can be placed without MapLibre. */

import type {
  MapPadding,
  MapPoint,
  MapScene,
} from '../src/components/map/mapScene';

export interface Camera {
  center: MapPoint;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

interface Position {
  x: number;
  y: number;
}

const TILE_SIZE = 512;
const MAX_FIT_ZOOM = 15.3;
/** Keeps the whole of an outermost pin inside the uncovered area, and clear of the credit. */
const PIN_MARGIN = 40;
const MIN_FIT_SIZE = 48;

/** Returns world units: 0 to 1, with y increasing southwards. */
function projectToWorld({ lat, lng }: MapPoint): Position {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

function unprojectFromWorld({ x, y }: Position): MapPoint {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

export function projectToScreen(
  point: MapPoint,
  camera: Camera,
  size: Size,
): Position {
  const scale = TILE_SIZE * 2 ** camera.zoom;
  const position = projectToWorld(point);
  const center = projectToWorld(camera.center);
  return {
    x: (position.x - center.x) * scale + size.width / 2,
    y: (position.y - center.y) * scale + size.height / 2,
  };
}

export function listScenePoints({ pins, origin, lines }: MapScene): MapPoint[] {
  return [
    ...pins,
    ...(origin ? [origin] : []),
    ...lines.flatMap(line => line.points),
  ];
}

function getRange(values: number[]) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the closest view that shows all `points`, which must not be empty, within `padding`. */
export function fitCamera(
  points: MapPoint[],
  size: Size,
  { top, right, bottom, left }: MapPadding,
): Camera {
  const positions = points.map(projectToWorld);
  const horizontal = getRange(positions.map(position => position.x));
  const vertical = getRange(positions.map(position => position.y));
  const width = size.width - left - right - 2 * PIN_MARGIN;
  const height = size.height - top - bottom - 2 * PIN_MARGIN;
  const scale = Math.min(
    Math.max(width, MIN_FIT_SIZE) / horizontal.span,
    Math.max(height, MIN_FIT_SIZE) / vertical.span,
    TILE_SIZE * 2 ** MAX_FIT_ZOOM,
  );
  return {
    center: unprojectFromWorld({
      x: horizontal.middle + (right - left) / 2 / scale,
      y: vertical.middle + (bottom - top) / 2 / scale,
    }),
    zoom: Math.log2(scale / TILE_SIZE),
  };
}
