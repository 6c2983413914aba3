import { ActionButton, Section } from './controls';
import { usePanel } from './panelContext';

/** A client would reach these pages by scanning a QR code. */
export const ClientPageSection = () => {
  const { api, server } = usePanel();
  const bookingUrl = server?.business?.bookingUrl;
  if (!bookingUrl) {
    return null;
  }

  return (
    <Section title="As a client">
      <a href={bookingUrl} target="_blank" rel="noreferrer">
        Open the booking page
      </a>
      {server.pendingCharges.map(({ id, url, clientName }) => (
        <div key={id} className="row">
          <span>
            <a href={url} target="_blank" rel="noreferrer">
              Open the payment page
            </a>
            <small>{clientName ?? 'No client'}</small>
          </span>
          <ActionButton
            label="Pay"
            action={() => api.post(`/dev/payments/${id}/confirm`)}
          />
          <ActionButton
            label="Decline"
            action={() => api.post(`/dev/payments/${id}/decline`)}
          />
        </div>
      ))}
    </Section>
  );
};
