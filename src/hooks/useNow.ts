import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { selectTimezone } from '../store/recordSelectors';
import { getZonedDate } from '../utils/time';
import { useDeviceServices } from './useDeviceServices';

const DEFAULT_INTERVAL_MS = 30_000;

/** Timers stop in the background, so the clock is also read on each return. */
const subscribeToTicks = (intervalMs: number, onTick: () => void) => {
  const timer = setInterval(onTick, intervalMs);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
};

/** The current time in milliseconds since the Unix epoch. */
export const useNow = (intervalMs = DEFAULT_INTERVAL_MS): number => {
  const { clock } = useDeviceServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(
    () => subscribeToTicks(intervalMs, () => setNow(clock.now())),
    [clock, intervalMs],
  );
  return now;
};

/** The current date in the business's time zone. It renders again only when the date changes. */
export const useToday = (): string => {
  const { clock } = useDeviceServices();
  const timezone = useAppSelector(selectTimezone);
  const [today, setToday] = useState(() => getZonedDate(clock.now(), timezone));
  useEffect(() => {
    const updateToday = () => setToday(getZonedDate(clock.now(), timezone));
    updateToday();
    return subscribeToTicks(DEFAULT_INTERVAL_MS, updateToday);
  }, [clock, timezone]);
  return today;
};
