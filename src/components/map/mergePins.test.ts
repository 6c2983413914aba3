import { mergePins } from './mergePins';

const HOUSE = { lat: -34.9, lng: -56.15 };
const NEXT_DOOR = { lat: -34.9001, lng: -56.15 };

test('stops at one address share a pin with both numbers', () => {
  const pins = mergePins([
    { ...HOUSE, label: '1' },
    { ...NEXT_DOOR, label: '2' },
    { ...HOUSE, label: '3' },
  ]);

  expect(pins.map(pin => pin.label)).toEqual(['1 · 3', '2']);
});

test('a shared pin is not muted while one of its stops is unfinished', () => {
  const [pin] = mergePins([HOUSE, { ...HOUSE, isMuted: true }]);

  expect(pin?.isMuted).toBe(false);
});
