import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Avatar, Button, ListRow, showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useGetJobContact } from '../../hooks/useJobContact';
import { usePendingCharge } from '../../hooks/usePendingCharge';
import { useBusiness } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { spacing } from '../../theme';
import { getBalanceCents } from '../../utils/jobs';
import { canTakeCards, getDeliveryState } from '../../utils/payments';
import { useChargeErrorMessage } from '../charge/useChargeErrorMessage';
import { useSharePayment, useTextLink } from '../payments/usePaymentLink';

/** Sends the job's pending charge again, or a new one for its balance. */
const useSendLink = (job: Job) => {
  const { t } = useTranslation();
  const getErrorMessage = useChargeErrorMessage();
  const sharePayment = useSharePayment();
  const pendingCharge = usePendingCharge(job.id);
  const { textLink, isTexting } = useTextLink();
  const creation = useApiMutation(api =>
    api.post('/payments', {
      body: {
        jobId: job.id,
        amountCents: getBalanceCents(job),
        method: 'link',
      },
    }),
  );

  const createLink = async (): Promise<boolean> => {
    const result = await creation.run();
    if (!result.ok) {
      showToast(getErrorMessage(result.error), { tone: 'error' });
      return false;
    }
    if (!result.data.linkDelivery) {
      await sharePayment(result.data);
    }
    return result.data.linkDelivery !== null;
  };

  const sendLink = async () => {
    if (await (pendingCharge ? textLink(pendingCharge) : createLink())) {
      showToast(t('earnings.unpaid.texted', { name: job.clientName }));
    }
  };

  return {
    sendLink,
    isSending: isTexting || creation.isPending,
    delivery: pendingCharge?.linkDelivery,
  };
};

export const UnpaidJobRow = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDate, formatMoney, toDate } = useFormatter();
  const business = useBusiness();
  const isOnline = useIsOnline();
  const { phoneE164 } = useGetJobContact()(job);
  const { sendLink, isSending, delivery } = useSendLink(job);
  const canText = business.capabilities.sms && phoneE164 !== null;
  const textAction = delivery ? 'textAgain' : 'text';
  const label = t(`earnings.unpaid.${canText ? textAction : 'share'}`);
  const details = [
    formatDate(toDate(job.start), 'short'),
    delivery
      ? t(`payments.link.${getDeliveryState(delivery)}.title`)
      : job.serviceName,
  ];

  return (
    <View>
      <ListRow
        leading={<Avatar name={job.clientName} />}
        title={job.clientName}
        subtitle={details.join(' · ')}
        trailing={
          <AppText variant="bodyStrong" isTabular>
            {formatMoney(getBalanceCents(job))}
          </AppText>
        }
        onPress={() => navigate('JobDetail', { jobId: job.id })}
      />
      {canTakeCards(business) ? (
        <Button
          variant="secondary"
          size="compact"
          icon={canText ? 'message-text-outline' : 'share-variant-outline'}
          label={label}
          accessibilityLabel={`${label}: ${job.clientName}`}
          isLoading={isSending}
          isDisabled={!isOnline}
          onPress={sendLink}
          style={styles.action}
        />
      ) : (
        <Button
          variant="secondary"
          size="compact"
          icon="cash"
          label={t('charge.title')}
          accessibilityLabel={`${t('charge.title')}: ${job.clientName}`}
          onPress={() => navigate('Charge', { jobId: job.id })}
          style={styles.action}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  action: { marginBottom: spacing.lg },
});
