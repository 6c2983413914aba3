import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  Banner,
  Card,
  Columns,
  ShortcutRow,
  StatTile,
} from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useJobs } from '../../hooks/useJobs';
import type { Client } from '../../services/api/models';
import { spacing } from '../../theme';
import { isOwed, sumBalances } from '../../utils/jobs';

interface ClientProps {
  client: Client;
}

const UNKNOWN_VALUE = '–';

const Identity = ({ client }: ClientProps) => {
  const { t } = useTranslation();
  const { formatAddress, formatDate, formatPhone, toDate } = useFormatter();
  const month = formatDate(toDate(client.createdAt), 'month');
  const lines = [
    client.phoneE164 && formatPhone(client.phoneE164),
    client.email,
    client.address && formatAddress(client.address),
    t('clients.detail.since', { month }),
  ];

  return (
    <View style={styles.identity}>
      <Avatar name={client.name} size={80} />
      <AppText role="heading" variant="title" align="center">
        {client.name}
      </AppText>
      <AppText variant="detail" color="textSecondary" align="center" selectable>
        {lines.filter(Boolean).join('\n')}
      </AppText>
    </View>
  );
};

const Shortcuts = ({ client: { id, phoneE164, email } }: ClientProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const externalApps = useExternalApps();

  return (
    <ShortcutRow
      shortcuts={[
        {
          icon: 'phone-outline',
          label: t('clients.detail.call'),
          isDisabled: !phoneE164,
          onPress: () => phoneE164 && externalApps.callPhone(phoneE164),
        },
        {
          icon: 'message-text-outline',
          label: t('clients.detail.text'),
          isDisabled: !phoneE164,
          onPress: () => phoneE164 && externalApps.composeText(phoneE164),
        },
        {
          icon: 'email-outline',
          label: t('clients.detail.email'),
          isDisabled: !email,
          onPress: () => email && externalApps.composeEmail(email),
        },
        {
          icon: 'calendar-plus',
          label: t('clients.detail.newJob'),
          onPress: () => navigation.navigate('JobForm', { clientId: id }),
        },
      ]}
    />
  );
};

const BalanceBanner = ({ client }: ClientProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatter();
  const jobs = useJobs().filter(
    job => job.clientId === client.id && isOwed(job),
  );
  const [oldestJob] = jobs;
  const owedCents = sumBalances(jobs);

  return oldestJob ? (
    <Banner
      tone="error"
      icon="cash-clock"
      title={t('clients.detail.owes', {
        amount: formatMoney(owedCents),
        count: jobs.length,
      })}
      action={{
        label: t('clients.detail.charge', { count: jobs.length }),
        onPress: () => navigation.navigate('Charge', { jobId: oldestJob.id }),
      }}
    />
  ) : null;
};

/** Everything on the client's screen above the history. */
export const ClientOverview = ({ client }: ClientProps) => {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormatter();
  const { data: summary } = useApiQuery(
    '/clients/{client_id}/summary',
    { path: { client_id: client.id } },
    { refetchOnSync: true },
  );

  return (
    <>
      <Identity client={client} />
      <Shortcuts client={client} />
      <BalanceBanner client={client} />
      <Columns>
        <StatTile
          label={t('clients.history.jobs')}
          value={summary ? formatNumber(summary.jobCount) : UNKNOWN_VALUE}
        />
        <StatTile
          label={t('clients.detail.totalPaid')}
          value={summary ? formatMoney(summary.totalPaidCents) : UNKNOWN_VALUE}
        />
      </Columns>
      {client.notes ? (
        <Card>
          <AppText variant="detail" color="textSecondary">
            {t('clients.form.notes')}
          </AppText>
          <AppText selectable>{client.notes}</AppText>
        </Card>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
});
