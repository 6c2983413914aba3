import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  ConfirmationSheet,
  ListCard,
  ListRow,
} from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useUnsentEditCount } from '../../hooks/useJobs';
import { useBusiness } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { DeleteAccountSheet } from './DeleteAccountSheet';

export const AccountSection = () => {
  const { t } = useTranslation();
  const { session, signOut } = useSession();
  const { privacyPolicyUrl } = useBusiness();
  const { openUrl } = useExternalApps();
  const { formatPhone } = useFormatter();
  const unsentEditCount = useUnsentEditCount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const destination = session?.destination ?? '';

  return (
    <>
      <ListCard>
        {privacyPolicyUrl && (
          <ListRow
            icon="shield-lock-outline"
            tone="neutral"
            title={t('settings.privacyPolicy')}
            onPress={() => openUrl(privacyPolicyUrl)}
          />
        )}
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('settings.signOut.action')}
          subtitle={
            destination.includes('@') ? destination : formatPhone(destination)
          }
          trailing={null}
          onPress={() => setOpenSheet('signOut')}
        />
      </ListCard>
      <Button
        variant="destructivePlain"
        size="compact"
        label={t('settings.deleteAccount.action')}
        onPress={() => setOpenSheet('delete')}
      />

      <ConfirmationSheet
        isOpen={openSheet === 'signOut'}
        onClose={closeSheet}
        onConfirm={signOut}
        icon="logout"
        isDestructive={unsentEditCount > 0}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.message')}
        confirmLabel={t(
          unsentEditCount > 0
            ? 'settings.signOut.anyway'
            : 'settings.signOut.action',
        )}
      >
        {unsentEditCount > 0 && (
          <Banner
            tone="travel"
            icon="cloud-upload-outline"
            title={t('settings.signOut.unsent', { count: unsentEditCount })}
            message={t('settings.signOut.unsentWarning')}
          />
        )}
      </ConfirmationSheet>
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
};
