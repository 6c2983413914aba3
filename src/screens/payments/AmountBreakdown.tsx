import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Divider } from '../../components';
import { useFormatter } from '../../hooks/useFormatter';
import type { Payment } from '../../services/api/models';
import { spacing } from '../../theme';
import type { Itemization } from '../../utils/lineItems';
import { TAX_RATE_DECIMALS } from '../../utils/money';

interface AmountLineProps {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

const AmountLine = ({ label, amountCents, isTotal }: AmountLineProps) => {
  const { formatMoney } = useFormatter();
  return (
    <View accessible style={styles.line}>
      <AppText
        variant={isTotal ? 'bodyStrong' : 'detail'}
        color={isTotal ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      <AppText variant={isTotal ? 'heading' : 'body'} isTabular>
        {formatMoney(amountCents)}
      </AppText>
    </View>
  );
};

interface AmountBreakdownProps extends Itemization {
  totalCents: number;
  tipCents?: number;
  alreadyPaidCents?: number;
  refunds?: Payment['refunds'];
}

export const AmountBreakdown = ({
  lineItems,
  taxCents,
  taxRatePercent,
  taxMode,
  totalCents,
  tipCents = 0,
  alreadyPaidCents = 0,
  refunds = [],
}: AmountBreakdownProps) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber, toDate } = useFormatter();
  const taxLine = taxCents > 0 && (
    <AmountLine
      label={t(`jobDetail.tax.${taxMode}`, {
        rate: formatNumber(taxRatePercent, TAX_RATE_DECIMALS),
      })}
      amountCents={taxCents}
    />
  );

  return (
    <View style={styles.lines}>
      {lineItems.map(({ name, amountCents }, index) => (
        <AmountLine
          key={index}
          label={name || t('payments.unnamedItem')}
          amountCents={amountCents}
        />
      ))}
      {taxMode === 'added' && taxLine}
      {alreadyPaidCents > 0 && (
        <AmountLine
          label={t('payments.alreadyPaid')}
          amountCents={-alreadyPaidCents}
        />
      )}
      {tipCents > 0 && (
        <AmountLine label={t('payments.tip')} amountCents={tipCents} />
      )}
      <Divider />
      <AmountLine
        isTotal
        label={t('payments.total')}
        amountCents={totalCents}
      />
      {taxMode === 'included' && taxLine}
      {refunds.map(({ amountCents, createdAt }, index) => (
        <AmountLine
          key={index}
          label={t('payments.refundedOn', {
            date: formatDate(toDate(createdAt), 'short'),
          })}
          amountCents={-amountCents}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
