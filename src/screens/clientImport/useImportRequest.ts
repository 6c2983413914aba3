import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';

import { useApi } from '../../hooks/useApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { catchApiError, type ApiFailure } from '../../services/api/errors';
import type { Schemas } from '../../services/api/models';
import type { LocalFile } from '../../services/deviceServices';

export type ImportResult = Schemas['ImportResponse'];
export type ImportRow = Schemas['ImportRowResult'];

export interface ImportProgress {
  /** From 0 to 1, over the upload and the processing. */
  fraction: number;
  processedRowCount: number;
  /** 0 until the server has read the file. */
  totalRowCount: number;
}

const POLLING_INTERVAL_MS = 500;
const UPLOAD_SHARE = 0.15;
/** The remainder is for saving and for downloading the result. */
const PROCESSING_SHARE = 0.8;

/**
 * Posts a client list. An upload is not subject to the 10 s timeout of other requests, and
 * repeating one adds nothing, so it needs no idempotency key.
 */
export const useImportRequest = () => {
  const api = useApi();
  const [progressId, setProgressId] = useState<string | null>(null);
  const [uploadFraction, setUploadFraction] = useState(0);
  const [error, setError] = useState<ApiFailure | null>(null);
  const { data } = useApiQuery(
    '/clients/import/progress/{progress_id}',
    { path: { progress_id: progressId ?? '' } },
    { skip: progressId === null, pollingIntervalMs: POLLING_INTERVAL_MS },
  );

  const sendFile = async (
    file: LocalFile,
    fields: Record<string, string>,
  ): Promise<ImportResult | null> => {
    const id = nanoid();
    setError(null);
    setUploadFraction(0);
    setProgressId(id);
    const result = await catchApiError(
      api.upload('/clients/import', {
        file,
        fields: { ...fields, progressId: id },
        onProgress: setUploadFraction,
      }),
    );
    setProgressId(null);
    setError(result.ok ? null : result.error);
    return result.ok ? result.data : null;
  };

  const { processedRowCount = 0, totalRowCount = 0 } = data ?? {};
  const fraction =
    totalRowCount > 0
      ? UPLOAD_SHARE + (PROCESSING_SHARE * processedRowCount) / totalRowCount
      : UPLOAD_SHARE * uploadFraction;
  const progress: ImportProgress | null =
    progressId === null ? null : { fraction, processedRowCount, totalRowCount };

  return { sendFile, progress, error };
};
