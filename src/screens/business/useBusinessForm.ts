import { toAddressInput, type AddressInput } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useBusiness } from '../../hooks/useRecords';
import type { Schemas } from '../../services/api/models';

export interface BusinessFormValues {
  ownerName: string;
  name: string;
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
  toPatch: (values: BusinessFormValues) => BusinessPatch;
  onSaved: () => void;
}

/** The form behind the setup steps and the business profile. */
export const useBusinessForm = ({
  draftKey,
  toPatch,
  onSaved,
}: BusinessFormOptions) => {
  const { ownerName, name, baseAddress, timezone, currency } = useBusiness();
  const getErrorMessage = useErrorMessage();
  const defaultValues: BusinessFormValues = {
    ownerName,
    name,
    baseAddress: toAddressInput(baseAddress),
    timezone,
    currency,
  };
  const form = useDraftForm<BusinessFormValues>(draftKey, { defaultValues });
  const update = useApiMutation((api, body: BusinessPatch) =>
    api.patch('/business', { body }),
  );

  const saveForm = form.handleSubmit(async values => {
    const result = await update.run(toPatch(values));
    if (result.ok) {
      form.discardDraft();
      onSaved();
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
