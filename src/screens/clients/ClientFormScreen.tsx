import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, ScreenHeader, showToast } from '../../components';
import { ClientFields } from '../../components/clients/ClientFields';
import { ClientFormActions } from '../../components/clients/ClientFormActions';
import { useClientForm } from '../../components/clients/useClientForm';
import { useClient } from '../../hooks/useRecords';
import { useScreenExit } from '../../hooks/useScreenExit';
import type { RootScreenProps } from '../../navigation/routes';
import type { Client } from '../../services/api/models';
import { DeleteClientSheet } from './DeleteClientSheet';
import { DeletedClientScreen } from './DeletedClientScreen';

type ClientFormScreenProps = RootScreenProps<'ClientForm'>;

const ClientEditor = ({
  client,
  navigation,
  route,
}: ClientFormScreenProps & { client: Client | undefined }) => {
  const { t } = useTranslation();
  const { closeScreen, replaceScreen } = useScreenExit();
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const openClient = ({ id }: Client) =>
    replaceScreen('ClientDetail', { clientId: id });
  const clientForm = useClientForm({
    client,
    searchQuery: route.params?.searchQuery,
    onSaved: savedClient => {
      showToast(t('clients.form.saved'));
      if (client) {
        closeScreen();
      } else {
        openClient(savedClient);
      }
    },
  });

  return (
    <Screen
      header={
        <ScreenHeader
          variant="close"
          title={t(client ? 'clients.form.editTitle' : 'clients.form.newTitle')}
        />
      }
      footer={
        <ClientFormActions
          clientForm={clientForm}
          existingClientLabel={t('clients.form.duplicate.open')}
          onSelectExisting={openClient}
        />
      }
    >
      <ClientFields clientForm={clientForm} autoFocus={!client} />
      {client && (
        <>
          <Button
            variant="destructivePlain"
            icon="trash-can-outline"
            label={t('clients.delete.action')}
            onPress={() => setIsDeleteOpen(true)}
          />
          <DeleteClientSheet
            client={client}
            isOpen={isDeleteOpen}
            onClose={() => setIsDeleteOpen(false)}
            onDeleted={() => {
              clientForm.form.discardDraft();
              navigation.popToTop();
            }}
          />
        </>
      )}
    </Screen>
  );
};

export const ClientFormScreen = (props: ClientFormScreenProps) => {
  const clientId = props.route.params?.clientId;
  // A snapshot, so that a deletion elsewhere refuses the save instead of hiding the typed text.
  const [client] = useState(useClient(clientId));

  return clientId && !client ? (
    <DeletedClientScreen />
  ) : (
    <ClientEditor {...props} client={client} />
  );
};
