import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  ChoiceRow,
  DraftBanner,
  FormField,
  ListCard,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import { parseTaxRate, TAX_RATE_DECIMALS } from '../../utils/money';
import { SampleBreakdown } from './SampleBreakdown';
import { SaveBusinessFooter } from './SaveBusinessFooter';

const TAX_MODES = ['added', 'included'] as const;
const EXAMPLE_RATE_PERCENT = 8.25;

export const TaxScreen = () => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const formatRate = (percent: number) =>
    formatNumber(percent, TAX_RATE_DECIMALS);
  const defaultValues = {
    rate: business.taxRatePercent ? formatRate(business.taxRatePercent) : '',
    mode: business.taxMode,
  };
  const form = useDraftForm<typeof defaultValues>('business:tax', {
    defaultValues,
  });
  const { control } = form;
  const [rate, taxMode] = useWatch({ control, name: ['rate', 'mode'] });
  const tax = { taxRatePercent: parseTaxRate(rate) ?? 0, taxMode };

  return (
    <Screen
      header={<ScreenHeader title={t('settings.tax.title')} />}
      footer={<SaveBusinessFooter form={form} patch={tax} />}
    >
      {!isOnline && <NeedsConnectionBanner />}
      <DraftBanner form={form} defaultValues={defaultValues} />
      <FormField
        control={control}
        name="rate"
        label={t('receipts.tax.rate')}
        hint={t('receipts.tax.rateHint')}
        placeholder="0"
        keyboardType="decimal-pad"
        returnKeyType="done"
        trailing={<AppText color="textSecondary">%</AppText>}
        rules={{
          validate: text =>
            parseTaxRate(text) !== null ||
            t('receipts.tax.invalid', {
              example: formatRate(EXAMPLE_RATE_PERCENT),
            }),
        }}
      />
      <ListCard>
        {TAX_MODES.map(mode => (
          <ChoiceRow
            key={mode}
            label={t(`receipts.tax.${mode}.label`)}
            description={t(`receipts.tax.${mode}.description`)}
            isSelected={mode === taxMode}
            onPress={() => form.setValue('mode', mode)}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('receipts.preview')} />
      <Card>
        <SampleBreakdown {...tax} />
      </Card>
      <AppText variant="detail" color="textSecondary">
        {t('receipts.tax.scope')}
      </AppText>
    </Screen>
  );
};
