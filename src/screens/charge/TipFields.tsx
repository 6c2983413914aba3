import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, MoneyField } from '../../components';
import type { ChargeForm } from './useChargeForm';

const TIP_PERCENTAGES = [0, 10, 15, 20];

export const TipFields = ({ charge }: { charge: ChargeForm }) => {
  const { t } = useTranslation();
  const { form, values } = charge;

  return (
    <>
      <ChipGroup label={t('payments.tip')}>
        {TIP_PERCENTAGES.map(percent => (
          <Chip
            key={percent}
            label={percent > 0 ? `${percent}%` : t('charge.noTip')}
            isSelected={values.tip === percent}
            onPress={() => form.setValue('tip', percent)}
          />
        ))}
        <Chip
          label={t('charge.otherTip')}
          isSelected={values.tip === 'other'}
          onPress={() => form.setValue('tip', 'other')}
        />
      </ChipGroup>
      {values.tip === 'other' && (
        <MoneyField
          autoFocus
          isOptional
          control={form.control}
          name="otherTip"
          label={t('charge.tipAmount')}
          maxLength={14}
        />
      )}
    </>
  );
};
