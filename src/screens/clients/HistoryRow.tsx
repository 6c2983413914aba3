import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListRow, StatusBadge, useFontScale } from '../../components';
import {
  JobPaymentBadge,
  JobStatusBadge,
} from '../../components/JobStatusBadge';
import { useFormatter } from '../../hooks/useFormatter';
import type { Job, Payment } from '../../services/api/models';
import { getRowInstant } from './useClientHistory';

interface HistoryRowProps {
  row: Job | Payment;
  today: string;
}

const DATE_WIDTH = 58;
const MAX_DATE_FONT_SCALE = 1.3;

const DateStamp = ({ row, today }: HistoryRowProps) => {
  const { formatDate, toDate } = useFormatter();
  const fontScale = useFontScale();
  const date = toDate(getRowInstant(row));
  const [year, , day] = date.split('-');

  return (
    <View
      style={{
        minWidth: DATE_WIDTH * Math.min(fontScale, MAX_DATE_FONT_SCALE),
      }}
    >
      <AppText variant="bodyStrong" isTabular>
        {Number(day)}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
      >
        {formatDate(date, 'monthShort')}
        {today.startsWith(`${year}-`) ? '' : ` ${year}`}
      </AppText>
    </View>
  );
};

export const HistoryRow = ({ row, today }: HistoryRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const dateStamp = <DateStamp row={row} today={today} />;

  if ('start' in row) {
    return (
      <ListRow
        leading={dateStamp}
        title={row.serviceName}
        subtitle={formatMoney(row.totalCents)}
        trailing={
          row.status === 'completed' ? (
            <JobPaymentBadge job={row} />
          ) : (
            <JobStatusBadge job={row} />
          )
        }
        onPress={() => navigation.navigate('JobDetail', { jobId: row.id })}
      />
    );
  }

  const refundState = row.status === 'refunded' ? 'refunded' : 'partlyRefunded';
  return (
    <ListRow
      leading={dateStamp}
      title={formatMoney(row.totalCents, row.currency)}
      subtitle={t(`clients.history.method.${row.method}`)}
      trailing={
        row.refundedCents > 0 ? (
          <StatusBadge
            tone="neutral"
            label={t(`clients.history.${refundState}`)}
          />
        ) : (
          <StatusBadge tone="success" label={t('clients.history.paid')} />
        )
      }
      onPress={() =>
        navigation.navigate('PaymentDetail', { paymentId: row.id })
      }
    />
  );
};
