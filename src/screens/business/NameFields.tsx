import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '../../components';
import { MAX_NAME_LENGTH } from '../../config/limits';
import type { BusinessFormValues } from './useBusinessForm';

interface NameFieldsProps {
  form: UseFormReturn<BusinessFormValues>;
  onSubmit?: () => void;
}

export const NameFields = ({ form, onSubmit }: NameFieldsProps) => {
  const { t } = useTranslation();

  const getFieldProps = (name: 'ownerName' | 'name') =>
    ({
      control: form.control,
      name,
      label: t(`business.${name}.label`),
      placeholder: t(`business.${name}.placeholder`),
      rules: {
        validate: (text: string) =>
          Boolean(text.trim()) || t(`business.${name}.required`),
      },
      maxLength: MAX_NAME_LENGTH,
      autoCapitalize: 'words',
      autoCorrect: false,
    }) as const;

  return (
    <>
      <FormField
        {...getFieldProps('ownerName')}
        icon="account-outline"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormField
        {...getFieldProps('name')}
        icon="storefront-outline"
        hint={t('business.name.hint')}
        textContentType="organizationName"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
};
