import type { Address } from '../../src/services/api/models';
import { updateDeviceState } from '../device/deviceState';
import { ActionButton, Section } from './controls';
import { usePanel } from './panelContext';

export const AddressSection = () => {
  const { api, server, device, resumeApp } = usePanel();

  const movePhone = async (query: string) => {
    const { items } = await api.get<{ items: Address[] }>(
      `/addresses?query=${encodeURIComponent(query)}`,
    );
    const position = items[0] ? { lat: items[0].lat, lng: items[0].lng } : null;
    updateDeviceState({ position, locationPermission: 'granted' });
    resumeApp();
  };

  return (
    <Section title="Sample addresses">
      {server?.demo.sampleAddresses.map(address => (
        <div key={address} className="row">
          <span>{address}</span>
          <ActionButton
            label="Copy"
            action={() => navigator.clipboard.writeText(address)}
          />
          {server.business && (
            <ActionButton label="Go" action={() => movePhone(address)} />
          )}
        </div>
      ))}
      <p>
        {device.position
          ? `The phone is at ${device.position.lat}, ${device.position.lng}.`
          : 'The bundled map covers Montevideo. Go moves the phone to an address.'}
      </p>
    </Section>
  );
};
