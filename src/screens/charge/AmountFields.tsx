import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ClientPickerSheet,
  FormField,
  MoneyField,
  SelectField,
} from '../../components';
import { MAX_SHORT_TEXT_LENGTH } from '../../config/limits';
import type { Job } from '../../services/api/models';
import { spacing, typography } from '../../theme';
import { AmountFigure } from '../payments/AmountFigure';
import type { ChargeForm } from './useChargeForm';

const AmountField = ({
  charge,
  hint,
}: {
  charge: ChargeForm;
  hint?: string;
}) => {
  const { t } = useTranslation();
  return (
    <MoneyField
      autoFocus
      control={charge.form.control}
      name="amount"
      label={t('charge.amount')}
      hint={hint}
      maxLength={14}
      maxFontSizeMultiplier={1.2}
      style={styles.amountInput}
    />
  );
};

export const JobAmount = ({
  charge,
  job,
}: {
  charge: ChargeForm;
  job: Job;
}) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(charge.quote.amountCents === 0);

  return (
    <View style={isEditing ? styles.jobField : styles.jobFigure}>
      <AppText variant="detail" color="textSecondary" align="center">
        {job.clientName} · {job.serviceName}
      </AppText>
      {isEditing ? (
        <AmountField
          charge={charge}
          hint={job.taxRatePercent > 0 ? t('charge.includesTax') : undefined}
        />
      ) : (
        <View>
          <AmountFigure amountCents={charge.quote.amountCents} />
          <Button
            variant="plain"
            size="compact"
            icon="pencil-outline"
            label={t('charge.changeAmount')}
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
    </View>
  );
};

/** The fields of a charge that has no job. */
export const SaleFields = ({ charge }: { charge: ChargeForm }) => {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { form, client } = charge;

  return (
    <>
      <AmountField charge={charge} />
      <FormField
        control={form.control}
        name="description"
        label={t('charge.description')}
        placeholder={t('charge.descriptionPlaceholder')}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="done"
      />
      <SelectField
        icon="account-outline"
        label={t('charge.client')}
        placeholder={t('charge.clientPlaceholder')}
        value={client?.name}
        onPress={() => setIsPickerOpen(true)}
      />
      {client && (
        <Button
          variant="plain"
          size="compact"
          label={t('charge.removeClient')}
          onPress={() => form.setValue('clientId', null)}
        />
      )}
      <ClientPickerSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={({ id }) => form.setValue('clientId', id)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  jobField: { gap: spacing.md },
  jobFigure: { gap: spacing.xs, paddingTop: spacing.xl },
  amountInput: { ...typography.title, minHeight: 64 },
});
