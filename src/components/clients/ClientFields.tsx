import { useTranslation } from 'react-i18next';

import { MAX_LONG_TEXT_LENGTH, MAX_NAME_LENGTH } from '../../config/limits';
import { AddressField } from '../address/AddressField';
import { DraftBanner } from '../DraftBanner';
import { FormField } from '../FormField';
import type { ClientForm } from './useClientForm';

interface ClientFieldsProps {
  clientForm: ClientForm;
  autoFocus?: boolean;
  /** Leaves out the notes. */
  isCompact?: boolean;
}

export const ClientFields = ({
  clientForm: { form, defaultValues, clearError },
  autoFocus,
  isCompact = false,
}: ClientFieldsProps) => {
  const { t } = useTranslation();
  const { control, setFocus } = form;

  return (
    <>
      <DraftBanner form={form} defaultValues={defaultValues} />
      <FormField
        control={control}
        name="name"
        label={t('clients.form.name')}
        rules={{
          validate: name =>
            name.trim() !== '' || t('clients.form.nameRequired'),
        }}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormField
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        hint={t('clients.form.phoneHint')}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={clearError}
        onSubmitEditing={() => setFocus('email')}
      />
      <FormField
        control={control}
        name="email"
        label={t('clients.form.email')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        onChangeText={clearError}
      />
      <AddressField
        control={control}
        name="address"
        label={t('clients.form.address')}
        variant="sheet"
        isOptional
      />
      {!isCompact && (
        <FormField
          control={control}
          name="notes"
          label={t('clients.form.notes')}
          placeholder={t('clients.form.notesPlaceholder')}
          maxLength={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      )}
    </>
  );
};
