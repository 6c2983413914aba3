import { useTranslation } from 'react-i18next';

import { Banner, ConfirmationSheet } from '../../components';
import { useUnsentEditCount } from '../../hooks/useJobs';
import { useSession } from '../../hooks/useSession';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Signing out deletes the queue, so the sheet warns of unsent edits. */
export const SignOutSheet = ({ isOpen, onClose }: SignOutSheetProps) => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const unsentEditCount = useUnsentEditCount();

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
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
  );
};
