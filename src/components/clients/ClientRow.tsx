import type { ReactNode } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import type { Client } from '../../services/api/models';
import { Avatar } from '../Avatar';
import { joinDetails } from '../DetailText';
import { ListRow } from '../ListRow';

interface ClientRowProps {
  client: Client;
  /** Defaults to the client's street and phone. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export const ClientRow = ({
  client,
  subtitle,
  trailing,
  onPress,
}: ClientRowProps) => {
  const { formatPhone } = useFormatter();
  const describeContact = () => {
    const contact = client.phoneE164
      ? formatPhone(client.phoneE164)
      : client.email;
    return joinDetails([client.address?.text, contact]);
  };

  return (
    <ListRow
      title={client.name}
      subtitle={subtitle ?? describeContact()}
      leading={<Avatar name={client.name} />}
      trailing={trailing}
      onPress={onPress}
    />
  );
};
