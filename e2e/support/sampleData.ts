import type { Address } from '../../src/services/api/models';

export const TIMEZONE = 'America/Montevideo';

/** A Tuesday. Every test starts on it, at START_TIME. */
export const TODAY = '2027-01-12';
export const START_TIME = '09:12';

export const LONG_BUSINESS_NAME =
  'Rivera Brothers Premium Mobile Detailing and Ceramic Coating';

export const LONG_CLIENT_NAME =
  'María de los Ángeles Etchegaray-Villanueva de Santa Cruz';

/** Converts a wall-clock time of the test business, whose zone has no daylight saving. */
export const toInstant = (clockTime: string, date = TODAY): string =>
  `${date}T${clockTime}:00-03:00`;

/** Real addresses of the bundled region. */
export const ADDRESSES = {
  base: {
    text: 'Doctor Salvador Ferrer Serra 2350',
    lat: -34.89485,
    lng: -56.16638,
  },
  pocitos: { text: 'Ramón Masini 3260', lat: -34.91043, lng: -56.14985 },
  centro: { text: 'Avenida 18 de Julio 1205', lat: -34.90569, lng: -56.19005 },
  puntaCarretas: { text: 'Miñones 462', lat: -34.92143, lng: -56.15915 },
  malvin: { text: 'Pilcomayo 4821', lat: -34.89373, lng: -56.10498 },
  carrasco: {
    text: 'Doctor Eduardo Juan Couture 6401',
    lat: -34.88468,
    lng: -56.0605,
  },
  prado: { text: 'Avenida 19 de Abril 1102', lat: -34.86296, lng: -56.20132 },
} satisfies Record<string, Address>;
