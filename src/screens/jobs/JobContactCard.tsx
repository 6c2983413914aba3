import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  IconButton,
  isApproximate,
  ListCard,
  ListRow,
} from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetJobContact } from '../../hooks/useJobContact';
import { useClient } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { spacing } from '../../theme';

const ClientRow = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const externalApps = useExternalApps();
  const { formatPhone } = useFormatter();
  const client = useClient(job.clientId);
  const { phoneE164, email } = useGetJobContact()(job);
  const details = [
    phoneE164 ? formatPhone(phoneE164) : email,
    job.source === 'booking' && t('day.flag.bookedOnline'),
    !client && t('jobDetail.deletedClient'),
  ];

  return (
    <View style={styles.row}>
      <View style={styles.client}>
        <ListRow
          leading={<Avatar name={job.clientName} />}
          title={job.clientName}
          subtitle={details.filter(Boolean).join('\n')}
          trailing={null}
          onPress={
            client && (() => navigate('ClientDetail', { clientId: client.id }))
          }
        />
      </View>
      {phoneE164 && (
        <>
          <IconButton
            variant="tinted"
            icon="phone-outline"
            label={t('jobDetail.call')}
            onPress={() => externalApps.callPhone(phoneE164)}
          />
          <IconButton
            variant="tinted"
            icon="message-text-outline"
            label={t('jobDetail.text')}
            onPress={() => externalApps.composeText(phoneE164)}
          />
        </>
      )}
      {!phoneE164 && email && (
        <IconButton
          variant="tinted"
          icon="email-outline"
          label={t('jobDetail.email')}
          onPress={() => externalApps.composeEmail(email)}
        />
      )}
    </View>
  );
};

export const JobContactCard = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const { address, accessNotes } = job;
  const addressDetails = [
    address.unit && t('jobDetail.unit', { unit: address.unit }),
    accessNotes,
    isApproximate(address) && t('jobDetail.approximate'),
  ];

  return (
    <ListCard>
      <ClientRow job={job} />
      <ListRow
        icon="map-marker-outline"
        tone="neutral"
        title={address.text}
        subtitle={
          addressDetails.filter(Boolean).join(' · ') || address.locality
        }
        trailing={
          <IconButton
            variant="tinted"
            icon="navigation-variant-outline"
            label={t('day.action.navigate')}
            onPress={() => externalApps.openDirections(address)}
          />
        }
      />
    </ListCard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  client: { flex: 1 },
});
