import { useTranslation } from 'react-i18next';

import { showToast } from '../components';
import type { ApiClient } from '../services/api/apiClient';
import { useApiMutation } from './useApiMutation';
import { useDeviceServices } from './useDeviceServices';
import { useErrorMessage } from './useErrorMessage';

/** Years of rows take longer than the usual request timeout on a slow connection. */
export const EXPORT_TIMEOUT_MS = 120_000;

/** Downloads a CSV file and lets the user save or share it. A failure is shown as a toast. */
export const useCsvExport = (
  fileName: string,
  download: (api: ApiClient) => Promise<string>,
) => {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const request = useApiMutation(download);

  const exportCsv = async () => {
    const result = await request.run();
    if (!result.ok) {
      showToast(getErrorMessage(result.error), { tone: 'error' });
      return;
    }
    // Decoding the response may drop the byte-order mark, which Excel needs to read UTF-8.
    const text = result.data.replace(/^\ufeff?/, '\ufeff');
    await files
      .exportFile({ name: fileName, mimeType: 'text/csv', text })
      .catch(() => showToast(t('errors.general'), { tone: 'error' }));
  };

  return { exportCsv, isExporting: request.isPending };
};
