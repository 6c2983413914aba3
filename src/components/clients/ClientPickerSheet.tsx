import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClients } from '../../hooks/useRecords';
import type { Client } from '../../services/api/models';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { SheetScrollView } from '../SheetScrollView';
import { ClientFields } from './ClientFields';
import { ClientFormActions } from './ClientFormActions';
import { ClientPickerList } from './ClientPickerList';
import { useClientForm } from './useClientForm';

interface ClientPickerSheetProps {
  isOpen: boolean;
  /** Also called after a choice. */
  onClose: () => void;
  onSelect: (client: Client) => void;
}

interface NewClientFormProps {
  query: string;
  onSelect: (client: Client) => void;
  onBack?: () => void;
}

const NewClientForm = ({ query, onSelect, onBack }: NewClientFormProps) => {
  const { t } = useTranslation();
  const clientForm = useClientForm({ searchQuery: query, onSaved: onSelect });

  return (
    <SheetScrollView contentStyle={styles.form}>
      <ClientFields clientForm={clientForm} isCompact />
      <ClientFormActions
        clientForm={clientForm}
        existingClientLabel={t('clients.picker.useExisting')}
        onSelectExisting={onSelect}
      />
      {onBack && (
        <Button
          variant="plain"
          size="compact"
          label={t('clients.picker.backToList')}
          onPress={onBack}
        />
      )}
    </SheetScrollView>
  );
};

const OpenClientPicker = ({ onClose, onSelect }: ClientPickerSheetProps) => {
  const { t } = useTranslation();
  // A snapshot, so that a client who arrives by sync does not replace the form.
  const [hasClients] = useState(useClients().length > 0);
  // Null while the list is shown.
  const [newClientQuery, setNewClientQuery] = useState(hasClients ? null : '');
  const isCreating = newClientQuery !== null;

  const selectClient = (client: Client) => {
    onClose();
    onSelect(client);
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(isCreating ? 'clients.form.newTitle' : 'clients.picker.title')}
      isFullHeight
    >
      {isCreating ? (
        <NewClientForm
          query={newClientQuery}
          onSelect={selectClient}
          onBack={hasClients ? () => setNewClientQuery(null) : undefined}
        />
      ) : (
        <ClientPickerList
          onSelect={selectClient}
          onCreate={setNewClientQuery}
        />
      )}
    </Sheet>
  );
};

/** Lets the user search for a client or create one without leaving the screen. */
export const ClientPickerSheet = (props: ClientPickerSheetProps) =>
  props.isOpen ? <OpenClientPicker {...props} /> : null;

const styles = StyleSheet.create({
  form: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
});
