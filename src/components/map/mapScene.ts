/** The message that RouteMap sends to the page in map-page/, which imports only these types. */

import type { MapColors } from '../../theme/mapColors';

export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapPin extends MapPoint {
  label?: string;
  /** Marks a finished stop. */
  isMuted?: boolean;
}

export interface MapLine {
  points: MapPoint[];
  /** Draws the line dashed. */
  isEstimated: boolean;
}

/** The number of points that other views cover at each edge. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapScene {
  pins: MapPin[];
  origin: MapPoint | null;
  lines: MapLine[];
  padding: MapPadding;
  colors: MapColors & { route: string };
  tileUrlTemplate: string;
  creditText: string;
  noStreetsText: string;
}
