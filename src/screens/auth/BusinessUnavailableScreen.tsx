import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Screen } from '../../components';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppSelector } from '../../store/hooks';
import { SignOutSheet } from '../settings/SignOutSheet';
import { LaunchScreen } from './LaunchScreen';

/** Shown to a signed-in user until the first sync succeeds. */
export const BusinessUnavailableScreen = () => {
  const { t } = useTranslation();
  const { isRefreshing, refresh } = useRefresh();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const hasSyncFailed = useAppSelector(
    ({ connection }) => !connection.isConnected || connection.failureCount > 0,
  );

  if (!hasSyncFailed) {
    return <LaunchScreen />;
  }
  return (
    <Screen contentStyle={styles.content}>
      <EmptyState
        icon="cloud-sync-outline"
        title={t('signIn.firstSync.title')}
        message={t('signIn.firstSync.message')}
        action={{
          label: t('common.retry'),
          icon: 'refresh',
          isLoading: isRefreshing,
          onPress: refresh,
        }}
        secondaryAction={{
          label: t('settings.signOut.action'),
          onPress: () => setIsConfirmingSignOut(true),
        }}
      />
      <SignOutSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
