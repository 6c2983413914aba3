import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { isRetryable } from '../../services/api/errors';
import type { LocalFile } from '../../services/deviceServices';

export const useLogoUpload = () => {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const [pickedFile, setPickedFile] = useState<LocalFile | null>(null);
  const [progress, setProgress] = useState(0);
  const upload = useApiMutation((api, file: LocalFile) => {
    setProgress(0);
    return api.upload('/business/logo', { file, onProgress: setProgress });
  });

  const pickLogo = async () => {
    const file = await files.pickImage().catch(() => {
      showToast(t('business.logo.pickFailed'), { tone: 'error' });
      return null;
    });
    if (file) {
      setPickedFile(file);
      await upload.run(file);
    }
  };

  /** Sends the same file again, or asks for another if the server refused it. */
  const retryUpload = () =>
    pickedFile && upload.error && isRetryable(upload.error)
      ? upload.run(pickedFile)
      : pickLogo();

  return {
    pickLogo,
    retryUpload,
    progress,
    isUploading: upload.isPending,
    error: upload.error,
  };
};

export type LogoUpload = ReturnType<typeof useLogoUpload>;
