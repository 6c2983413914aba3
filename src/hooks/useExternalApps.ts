import { useTranslation } from 'react-i18next';

import { showToast } from '../components/Toast';
import type { Coordinates } from '../services/deviceServices';
import { useDeviceServices } from './useDeviceServices';

/** Hands over to other apps, and shows a toast when the phone has none for the request. */
export const useExternalApps = () => {
  const { t } = useTranslation();
  const { externalApps } = useDeviceServices();

  const showFailure = () => showToast(t('common.noApp'), { tone: 'error' });
  const openUrl = (url: string) => externalApps.openUrl(url).catch(showFailure);

  return {
    openUrl,
    callPhone: (phoneE164: string) => openUrl(`tel:${phoneE164}`),
    composeText: (phoneE164: string) => openUrl(`sms:${phoneE164}`),
    composeEmail: (email: string) =>
      openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
    openDirections: (destination: Coordinates) =>
      externalApps.openDirections(destination).catch(showFailure),
    shareText: (text: string) =>
      externalApps.shareText(text).catch(showFailure),
  };
};
