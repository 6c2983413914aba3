import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, ListRow, StatusBadge } from '../../components';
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

const DateStamp = ({ row, today }: HistoryRowProps) => {
  const { formatDate, toDate } = useFormatter();
  const date = toDate(getRowInstant(row));
  const [year, , day] = date.split('-');

  return (
    <View style={styles.date}>
      <AppText variant="bodyStrong" isTabular>
        {Number(day)}
      </AppText>
      <AppText variant="caption" color="textSecondary">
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

const styles = StyleSheet.create({
  date: { minWidth: 56 },
});
