import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  Card,
  Columns,
  FormField,
  IconButton,
  MoneyField,
  SectionHeader,
} from '../../components';
import { MAX_NAME_LENGTH } from '../../config/limits';
import { spacing } from '../../theme';
import { MinutesField } from './MinutesField';
import {
  MAX_ADD_ON_COUNT,
  MAX_DURATION_MIN,
  type ServiceFormValues,
} from './serviceFormValues';

export const AddOnFields = ({
  control,
}: {
  control: Control<ServiceFormValues>;
}) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'addOns' });

  return (
    <>
      <View>
        <SectionHeader title={t('services.addOns.title')} />
        <AppText variant="detail" color="textSecondary">
          {t('services.addOns.hint')}
        </AppText>
      </View>
      {fields.map((field, index) => (
        <Card key={field.id} style={styles.card}>
          <FormField
            control={control}
            name={`addOns.${index}.name`}
            label={t('services.addOns.name', { number: index + 1 })}
            placeholder={t('services.addOns.namePlaceholder')}
            rules={{
              validate: name =>
                name.trim() !== '' || t('services.addOns.nameRequired'),
            }}
            maxLength={MAX_NAME_LENGTH}
            returnKeyType="done"
            trailing={
              <View style={styles.removeButton}>
                <IconButton
                  variant="plain"
                  icon="trash-can-outline"
                  label={t('services.addOns.remove', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              </View>
            }
          />
          <Columns minColumnWidth={110}>
            <MoneyField
              control={control}
              name={`addOns.${index}.price`}
              label={t('services.addOns.price')}
              isOptional
            />
            <MinutesField
              control={control}
              name={`addOns.${index}.duration`}
              label={t('services.addOns.duration')}
              min={0}
              max={MAX_DURATION_MIN}
            />
          </Columns>
        </Card>
      ))}
      {fields.length < MAX_ADD_ON_COUNT && (
        <Button
          variant="secondary"
          icon="plus"
          label={t('services.addOns.add')}
          onPress={() => append({ name: '', price: '', duration: '' })}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  removeButton: { marginRight: -10 },
});
