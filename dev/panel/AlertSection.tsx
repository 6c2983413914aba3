import { updateDeviceState } from '../device/deviceState';
import { formatInstant } from './ClockSection';
import { ActionButton, LinkedText, Section } from './controls';
import { usePanel } from './panelContext';

const VISIBLE_ITEM_COUNT = 3;

const ACTION_LABELS = {
  url: 'Opened',
  directions: 'Started directions to',
  share: 'Shared',
  settings: 'Opened phone settings',
};

export const AlertSection = () => {
  const { api, device, server } = usePanel();
  const timezone = server?.business?.timezone;
  const [nextAlert] = device.scheduledAlerts.toSorted(
    (a, b) => a.fireAt - b.fireAt,
  );

  return (
    <Section title="Leave alerts">
      {device.firedAlerts
        .slice(-VISIBLE_ITEM_COUNT)
        .reverse()
        .map(({ jobId, fireAt, title, body }) => (
          <button
            key={`${jobId}:${fireAt}`}
            className="alert"
            onClick={() => updateDeviceState({ tappedJobId: jobId })}
          >
            <strong>{title}</strong>
            {body}
            <small>{formatInstant(fireAt, timezone)} · click to open</small>
          </button>
        ))}
      {nextAlert ? (
        <div className="row">
          <span>
            Next: {formatInstant(nextAlert.fireAt, timezone)}
            <small>{device.scheduledAlerts.length} scheduled</small>
          </span>
          <ActionButton
            label="Skip to it"
            action={() =>
              api.put('/dev/clock', { now: new Date(nextAlert.fireAt) })
            }
          />
        </div>
      ) : (
        <p>None is scheduled.</p>
      )}
    </Section>
  );
};

export const ExternalActionSection = () => {
  const actions = usePanel()
    .device.externalActions.slice(-VISIBLE_ITEM_COUNT)
    .reverse();
  if (actions.length === 0) {
    return null;
  }
  return (
    <Section title="Other apps">
      {actions.map(({ kind, value }, index) => (
        <article key={index}>
          <small>{ACTION_LABELS[kind]}</small>
          <LinkedText text={value} />
        </article>
      ))}
    </Section>
  );
};
