import type { MapPin } from './mapScene';

/** Five decimals of a degree are about one meter. */
const POSITION_DECIMALS = 5;

/** Combines pins at one position, which would hide each other, and drops unrelated properties. */
export function mergePins(pins: MapPin[]): MapPin[] {
  const pinsByPosition = new Map<string, MapPin>();
  for (const { lat, lng, label, isMuted = false } of pins) {
    const key = [lat, lng]
      .map(value => value.toFixed(POSITION_DECIMALS))
      .join();
    const earlierPin = pinsByPosition.get(key);
    pinsByPosition.set(key, {
      lat,
      lng,
      label: [earlierPin?.label, label].filter(Boolean).join(' · '),
      isMuted: isMuted && (earlierPin?.isMuted ?? true),
    });
  }
  return [...pinsByPosition.values()];
}
