import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  IconButton,
  isApproximate,
  joinDetails,
  ListCard,
  ListRow,
  useIsTextLarge,
} from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useGetJobContact } from '../../hooks/useJobContact';
import { useClient } from '../../hooks/useRecords';
import type { Job } from '../../services/api/models';
import { spacing } from '../../theme';

const ContactButtons = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const externalApps = useExternalApps();
  const { phoneE164, email } = useGetJobContact()(job);

  if (phoneE164) {
    return (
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
    );
  }
  return email ? (
    <IconButton
      variant="tinted"
      icon="email-outline"
      label={t('jobDetail.email')}
      onPress={() => externalApps.composeEmail(email)}
    />
  ) : null;
};

const ClientRow = ({ job }: { job: Job }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatPhone } = useFormatter();
  const isTextLarge = useIsTextLarge();
  const client = useClient(job.clientId);
  const { phoneE164, email } = useGetJobContact()(job);

  return (
    <View style={!isTextLarge && styles.row}>
      <View style={!isTextLarge && styles.fill}>
        <ListRow
          leading={<Avatar name={job.clientName} />}
          title={job.clientName}
          subtitle={joinDetails([
            phoneE164 ? formatPhone(phoneE164) : email,
            job.source === 'booking' && t('day.flag.bookedOnline'),
            !client && t('jobDetail.deletedClient'),
          ])}
          trailing={null}
          onPress={
            client && (() => navigate('ClientDetail', { clientId: client.id }))
          }
        />
      </View>
      <View style={[styles.row, isTextLarge && styles.buttonsBelowText]}>
        <ContactButtons job={job} />
      </View>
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
        subtitle={joinDetails(addressDetails) || address.locality}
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
  fill: { flex: 1 },
  buttonsBelowText: { justifyContent: 'flex-end', paddingBottom: spacing.md },
});
