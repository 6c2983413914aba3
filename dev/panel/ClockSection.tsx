import { getDeviceTime } from '../device/deviceState';
import { ActionButton, Section } from './controls';
import { usePanel } from './panelContext';

const MINUTE_MS = 60_000;
const STEP_MINUTES = { '+15 min': 15, '+1 hour': 60, '+1 day': 1440 };

export const formatInstant = (
  milliseconds: number,
  timeZone?: string,
): string =>
  new Date(milliseconds).toLocaleString('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });

export const ClockSection = () => {
  const { api, server } = usePanel();
  const timezone = server?.business?.timezone;

  const advanceClock = (minutes: number) =>
    api.put('/dev/clock', {
      now: new Date(getDeviceTime() + minutes * MINUTE_MS),
    });

  return (
    <Section title="Clock">
      <span>
        <strong className="time">
          {formatInstant(getDeviceTime(), timezone)}
        </strong>
        <small>
          {timezone ?? "This computer's time zone"} · server and phone
        </small>
      </span>
      <div className="buttons">
        {Object.entries(STEP_MINUTES).map(([label, minutes]) => (
          <ActionButton
            key={label}
            label={label}
            action={() => advanceClock(minutes)}
          />
        ))}
        <ActionButton
          label="Reset"
          action={() => api.put('/dev/clock', { now: null })}
        />
      </div>
    </Section>
  );
};
