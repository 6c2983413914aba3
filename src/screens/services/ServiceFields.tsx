import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Columns,
  FormField,
  ListCard,
  ListRow,
  MoneyField,
  Switch,
} from '../../components';
import { MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import { useBusiness } from '../../hooks/useRecords';
import { MinutesField } from './MinutesField';
import {
  MAX_BUFFER_MIN,
  MAX_DURATION_MIN,
  type ServiceFormValues,
} from './serviceFormValues';

interface FieldsProps {
  form: UseFormReturn<ServiceFormValues>;
}

export const ServiceFields = ({ form: { control, setFocus } }: FieldsProps) => {
  const { t } = useTranslation();
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('services.form.name')}
        placeholder={t('services.form.namePlaceholder')}
        rules={{
          validate: name =>
            name.trim() !== '' || t('services.form.nameRequired'),
        }}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('price')}
      />
      <Columns>
        <MoneyField
          control={control}
          name="price"
          label={t('services.form.price')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('duration')}
        />
        <MinutesField
          control={control}
          name="duration"
          label={t('services.form.duration')}
          min={1}
          max={MAX_DURATION_MIN}
        />
      </Columns>
      <MinutesField
        control={control}
        name="buffer"
        label={t('services.form.buffer')}
        hint={t('services.form.bufferHint')}
        min={0}
        max={MAX_BUFFER_MIN}
      />
      <FormField
        control={control}
        name="description"
        label={t('services.form.description')}
        placeholder={t('services.form.descriptionPlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        multiline
      />
    </>
  );
};

export const ActiveField = ({ form: { control } }: FieldsProps) => {
  const { t } = useTranslation();
  const { isPro } = useBusiness();
  const { field } = useController({ control, name: 'isActive' });
  const label = t('services.form.active');

  return (
    <ListCard>
      <ListRow
        title={label}
        subtitle={t(`services.form.${isPro ? 'activeHint' : 'activeHintFree'}`)}
        trailing={
          <Switch label={label} value={field.value} onChange={field.onChange} />
        }
      />
    </ListCard>
  );
};
