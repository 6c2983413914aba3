import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { isPhoneError, type ApiFailure } from '../../services/api/errors';
import type { Client, Schemas } from '../../services/api/models';
import { isPhoneQuery } from '../../utils/clientSearch';
import { toAddressInput, type AddressInput } from '../address/addressInput';

interface ClientFormValues {
  name: string;
  phone: string;
  email: string;
  address: AddressInput;
  notes: string;
}

interface ClientFormOptions {
  /** The client to edit. Without it, the form creates one. */
  client?: Client;
  /** A search that found nobody. It becomes the new client's phone or name. */
  searchQuery?: string;
  onSaved: (client: Client) => void;
}

export type ClientForm = ReturnType<typeof useClientForm>;

const findRefusedField = (error: ApiFailure) => {
  if (isPhoneError(error)) {
    return 'phone';
  }
  return error.code === 'invalid_email' ? 'email' : undefined;
};

/** The state of the client form. The server validates the phone and the e-mail address. */
export const useClientForm = ({
  client,
  searchQuery = '',
  onSaved,
}: ClientFormOptions) => {
  const { formatPhone } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const defaultValues: ClientFormValues = {
    name: client?.name ?? '',
    phone: client?.phoneE164 ? formatPhone(client.phoneE164) : '',
    email: client?.email ?? '',
    address: toAddressInput(client?.address),
    notes: client?.notes ?? '',
    ...(searchQuery && {
      [isPhoneQuery(searchQuery) ? 'phone' : 'name']: searchQuery,
    }),
  };
  const form = useDraftForm<ClientFormValues>(`client:${client?.id ?? 'new'}`, {
    defaultValues,
  });
  const save = useApiMutation((api, body: Schemas['ClientCreate']) =>
    client
      ? api.patch('/clients/{client_id}', {
          path: { client_id: client.id },
          body,
        })
      : api.post('/clients', { body }),
  );

  const saveValues = async (
    { name, phone, email, address, notes }: ClientFormValues,
    allowDuplicate: boolean,
  ) => {
    const result = await save.run({
      name,
      phoneE164: phone,
      email,
      address: address.address,
      notes,
      allowDuplicate,
    });
    if (result.ok) {
      form.discardDraft();
      onSaved(result.data);
      return;
    }
    const field = findRefusedField(result.error);
    if (field) {
      save.reset();
      const message = getErrorMessage(result.error);
      form.setError(field, { message }, { shouldFocus: true });
    }
  };

  const duplicate = save.error?.code === 'duplicate_client' ? save.error : null;
  return {
    form,
    defaultValues,
    submit: form.handleSubmit(values => saveValues(values, false)),
    submitDuplicate: form.handleSubmit(values => saveValues(values, true)),
    isSaving: save.isPending,
    /** The parameters of the refusal, when another client has the phone or e-mail address. */
    duplicate: duplicate?.params,
    errorMessage: save.error && !duplicate ? getErrorMessage(save.error) : null,
    clearError: save.reset,
  };
};
