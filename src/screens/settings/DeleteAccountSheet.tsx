import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  ChoiceRow,
  ConfirmationSheet,
  NeedsConnectionBanner,
  showToast,
} from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useBusiness } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';

/** Open while mounted. */
export const DeleteAccountSheet = ({ onClose }: { onClose: () => void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, isPro, capabilities } = useBusiness();
  const { signOut } = useSession();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const deletion = useApiMutation(async api => {
    await api.delete('/account');
    await signOut();
    showToast(t('settings.deleteAccount.done'));
  });

  const openExport = () => {
    onClose();
    navigation.navigate('DataExport');
  };

  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      onClose={onClose}
      onConfirm={deletion.run}
      title={t('settings.deleteAccount.title')}
      message={t('settings.deleteAccount.message', { name })}
      confirmLabel={t('settings.deleteAccount.confirm')}
      isConfirmDisabled={!isAcknowledged || !isOnline}
      isLoading={deletion.isPending}
      error={
        deletion.error && isOnline ? getErrorMessage(deletion.error) : null
      }
    >
      {isOnline ? (
        <Banner
          icon="tray-arrow-up"
          message={t('settings.deleteAccount.keepRecords')}
          action={{
            label: t('settings.deleteAccount.export'),
            onPress: openExport,
          }}
        />
      ) : (
        <NeedsConnectionBanner />
      )}
      {isPro && capabilities.billing && (
        <Banner
          tone="travel"
          message={t('settings.deleteAccount.subscription')}
        />
      )}
      <ChoiceRow
        role="checkbox"
        label={t('settings.deleteAccount.acknowledge')}
        isSelected={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </ConfirmationSheet>
  );
};
