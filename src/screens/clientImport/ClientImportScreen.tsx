import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  ErrorBanner,
  NeedsConnectionBanner,
  Screen,
  ScreenHeader,
  showToast,
  SkeletonList,
} from '../../components';
import { useDeviceServices } from '../../hooks/useDeviceServices';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefresh } from '../../hooks/useRefresh';
import type { RootScreenProps } from '../../navigation/routes';
import type { LocalFile } from '../../services/deviceServices';
import { ImportCounts } from './ImportCounts';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgressCard } from './ImportProgressCard';
import { buildSelectionFields, type ToggledRows } from './rowSelection';
import { useImportRequest, type ImportResult } from './useImportRequest';

export const ClientImportScreen = ({
  navigation,
}: RootScreenProps<'ClientImport'>) => {
  const { t } = useTranslation();
  const { files } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const { refresh } = useRefresh();
  const { sendFile, progress, error } = useImportRequest();
  const [file, setFile] = useState<LocalFile | null>(null);
  const [preview, setPreview] = useState<ImportResult | null>(null);
  const [toggledRows, setToggledRows] = useState<ToggledRows>(new Set());
  const [result, setResult] = useState<ImportResult | null>(null);
  const header = <ScreenHeader title={t('clientImport.title')} />;
  const errorMessage = error && getErrorMessage(error);

  const previewFile = async () => {
    const pickedFile = await files.pickDocument().catch(() => {
      showToast(t('clientImport.pickFailed'), { tone: 'error' });
      return null;
    });
    if (pickedFile) {
      setFile(pickedFile);
      setToggledRows(new Set());
      setPreview(await sendFile(pickedFile, { dryRun: 'true' }));
    }
  };

  if (result) {
    const hasWarnings = result.rows.some(
      row => row.outcome === 'added' && row.warnings.length > 0,
    );
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('clientImport.done.viewClients')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Clients' })}
          />
        }
      >
        <EmptyState
          icon="check"
          tone="success"
          title={t('clientImport.done.title')}
          message={t(
            `clientImport.done.${hasWarnings ? 'withWarnings' : 'message'}`,
          )}
        />
        <ImportCounts {...result} />
      </Screen>
    );
  }

  if (file && progress) {
    return (
      <Screen header={header}>
        <ImportProgressCard
          title={t(`clientImport.progress.${preview ? 'saving' : 'checking'}`)}
          fileName={file.name}
          progress={progress}
        />
        <SkeletonList rowCount={5} />
      </Screen>
    );
  }

  if (file && preview) {
    const importFile = async () => {
      const fields = buildSelectionFields(preview.rows, toggledRows);
      setResult(await sendFile(file, fields));
      await refresh();
    };
    return (
      <ImportPreview
        fileName={file.name}
        preview={preview}
        toggledRows={toggledRows}
        errorMessage={errorMessage}
        onToggledRowsChange={setToggledRows}
        onConfirm={importFile}
        onBack={() => setPreview(null)}
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          {isOnline ? (
            <ErrorBanner message={errorMessage} />
          ) : (
            <NeedsConnectionBanner />
          )}
          <Button
            icon="file-upload-outline"
            label={t('clientImport.chooseFile')}
            isDisabled={!isOnline}
            onPress={previewFile}
          />
        </>
      }
    >
      <ImportIntro />
    </Screen>
  );
};
