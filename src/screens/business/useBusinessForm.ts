import { toAddressInput, type AddressInput } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness } from '../../hooks/useRecords';
import { isPhoneError } from '../../services/api/errors';
import type { Schemas } from '../../services/api/models';

export interface BusinessFormValues {
  ownerName: string;
  name: string;
  publicPhone: string;
  baseAddress: AddressInput;
  timezone: string;
  currency: string;
}

type BusinessPatch = Schemas['BusinessPatch'];

export const toNamesPatch = ({
  ownerName,
  name,
}: BusinessFormValues): BusinessPatch => ({ ownerName, name });

export const toLocationPatch = ({
  baseAddress,
  timezone,
  currency,
}: BusinessFormValues): BusinessPatch => ({
  baseAddress: baseAddress.address ?? undefined,
  timezone,
  currency,
});

interface BusinessFormOptions {
  draftKey: string;
  toPatch: (
    values: BusinessFormValues,
    initialValues: BusinessFormValues,
  ) => BusinessPatch;
  onSaved: () => void;
}

/** The form behind the setup steps and the business profile. */
export const useBusinessForm = ({
  draftKey,
  toPatch,
  onSaved,
}: BusinessFormOptions) => {
  const { ownerName, name, publicPhoneE164, baseAddress, timezone, currency } =
    useBusiness();
  const { formatPhone } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const defaultValues: BusinessFormValues = {
    ownerName,
    name,
    publicPhone: publicPhoneE164 ? formatPhone(publicPhoneE164) : '',
    baseAddress: toAddressInput(baseAddress),
    timezone,
    currency,
  };
  const form = useDraftForm<BusinessFormValues>(draftKey, { defaultValues });
  const update = useApiMutation((api, body: BusinessPatch) =>
    api.patch('/business', { body }),
  );

  const saveForm = form.handleSubmit(async values => {
    const result = await update.run(toPatch(values, defaultValues));
    if (result.ok) {
      form.discardDraft();
      onSaved();
    } else if (isPhoneError(result.error)) {
      update.reset();
      const message = getErrorMessage(result.error);
      form.setError('publicPhone', { message }, { shouldFocus: true });
    }
  });

  return {
    form,
    defaultValues,
    saveForm: () => saveForm(),
    isSaving: update.isPending,
    errorMessage: update.error && getErrorMessage(update.error),
  };
};
