import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useJobs } from '../../hooks/useJobs';
import type { Client } from '../../services/api/models';

interface DeleteClientSheetProps {
  client: Client;
  isOpen: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

export const DeleteClientSheet = ({
  client,
  isOpen,
  onClose,
  onDeleted,
}: DeleteClientSheetProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  // Jobs older than the cache become known only when the server asks for confirmation.
  const [hasUncachedJobs, setHasUncachedJobs] = useState(false);
  const hasCachedJobs = useJobs().some(job => job.clientId === client.id);
  const hasJobs = hasCachedJobs || hasUncachedJobs;
  const deletion = useApiMutation(api =>
    api.delete('/clients/{client_id}', {
      path: { client_id: client.id },
      query: { confirm: hasJobs },
    }),
  );

  const deleteClient = async () => {
    const result = await deletion.run();
    if (result.ok) {
      showToast(t('clients.delete.done'));
      onClose();
      onDeleted();
    } else if (result.error.code === 'client_has_jobs') {
      setHasUncachedJobs(true);
    }
  };

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      onConfirm={deleteClient}
      isDestructive
      title={t('clients.delete.title', { name: client.name })}
      message={t(`clients.delete.${hasJobs ? 'withJobs' : 'withoutJobs'}`)}
      confirmLabel={t('clients.delete.action')}
      isLoading={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
    />
  );
};
