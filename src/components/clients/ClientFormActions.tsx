import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useClient } from '../../hooks/useRecords';
import type { Client } from '../../services/api/models';
import { Banner, ErrorBanner, NeedsConnectionBanner } from '../Banner';
import { Button } from '../Button';
import { Columns } from '../Columns';
import type { ClientForm } from './useClientForm';

interface ClientFormActionsProps {
  clientForm: ClientForm;
  existingClientLabel: string;
  /** Called when the user prefers the client who already has the phone or e-mail address. */
  onSelectExisting: (client: Client) => void;
}

/** The save button of the client form, with the reason when saving is not possible. */
export const ClientFormActions = ({
  clientForm,
  existingClientLabel,
  onSelectExisting,
}: ClientFormActionsProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { duplicate, isSaving } = clientForm;
  const existingClient = useClient(duplicate && String(duplicate.clientId));

  if (duplicate) {
    const field = duplicate.field === 'email' ? 'email' : 'phone';
    return (
      <>
        <Banner
          tone="travel"
          icon="account-multiple-outline"
          message={t(`clients.form.duplicate.${field}`, {
            name: duplicate.clientName,
          })}
        />
        <Columns>
          <Button
            variant="secondary"
            label={t('clients.form.duplicate.saveAnyway')}
            onPress={clientForm.submitDuplicate}
          />
          {existingClient && (
            <Button
              label={existingClientLabel}
              onPress={() => {
                clientForm.form.discardDraft();
                onSelectExisting(existingClient);
              }}
            />
          )}
        </Columns>
      </>
    );
  }

  return (
    <>
      {isOnline ? (
        <ErrorBanner message={clientForm.errorMessage} />
      ) : (
        <NeedsConnectionBanner message={t('common.draftKept')} />
      )}
      <Button
        label={t('clients.form.save')}
        isLoading={isSaving}
        isDisabled={!isOnline}
        onPress={clientForm.submit}
      />
    </>
  );
};
