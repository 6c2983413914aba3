import type { ReactNode } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import type { Client } from '../../services/api/models';
import { Avatar } from '../Avatar';
import { ListRow } from '../ListRow';

interface ClientRowProps {
  client: Client;
  /** Defaults to the client's street and phone. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

const NO_BREAK_SPACE = '\u00a0';

export const ClientRow = ({
  client,
  subtitle,
  trailing,
  onPress,
}: ClientRowProps) => {
  const { formatPhone } = useFormatter();
  const describeContact = () => {
    const contact = client.phoneE164
      ? formatPhone(client.phoneE164).replaceAll(' ', NO_BREAK_SPACE)
      : client.email;
    return [client.address?.text, contact].filter(Boolean).join(' · ');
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
