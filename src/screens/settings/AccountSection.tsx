import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, ListRow } from '../../components';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useFormatter } from '../../hooks/useFormatter';
import { useBusiness } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export const AccountSection = () => {
  const { t } = useTranslation();
  const { session } = useSession();
  const { privacyPolicyUrl } = useBusiness();
  const { openUrl } = useExternalApps();
  const { formatPhone } = useFormatter();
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

      <SignOutSheet isOpen={openSheet === 'signOut'} onClose={closeSheet} />
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
};
