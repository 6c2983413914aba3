import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import type { Service } from '../../services/api/models';

interface DeleteServiceButtonProps {
  service: Service;
  onDeleted: () => void;
}

export const DeleteServiceButton = ({
  service,
  onDeleted,
}: DeleteServiceButtonProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isOpen, setIsOpen] = useState(false);
  const deletion = useApiMutation(api =>
    api.delete('/services/{service_id}', { path: { service_id: service.id } }),
  );

  const deleteService = async () => {
    if ((await deletion.run()).ok) {
      showToast(t('services.delete.done'));
      setIsOpen(false);
      onDeleted();
    }
  };

  return (
    <>
      <Button
        variant="destructivePlain"
        icon="trash-can-outline"
        label={t('services.delete.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmationSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onConfirm={deleteService}
        isDestructive
        title={t('services.delete.title', { name: service.name })}
        message={t('services.delete.message')}
        confirmLabel={t('services.delete.action')}
        isLoading={deletion.isPending}
        error={deletion.error && getErrorMessage(deletion.error)}
      />
    </>
  );
};
