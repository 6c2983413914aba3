import { useApi } from '../../hooks/useApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useJobs } from '../../hooks/useJobs';
import { usePagedItems } from '../../hooks/usePagedItems';
import { usePayments } from '../../hooks/useRecords';
import type { Job, Payment } from '../../services/api/models';
import { toMilliseconds } from '../../utils/time';

export type HistoryTab = 'jobs' | 'payments';

/** Prefers cached rows, which include the edits that have not been sent yet. Latest first. */
const mergeRows = <Row extends Job | Payment>(
  serverRows: readonly Row[] | undefined,
  cachedRows: readonly Row[],
): Row[] => {
  const rows = [...(serverRows ?? []), ...cachedRows];
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return [...rowsById.values()].sort(
    (a, b) =>
      toMilliseconds(getRowInstant(b)) - toMilliseconds(getRowInstant(a)),
  );
};

export const getRowInstant = (row: Job | Payment): string =>
  'start' in row ? row.start : (row.paidAt ?? row.createdAt);

/** The cached rows of `tab` at once and offline, joined by older ones from the server. */
export const useClientHistory = (clientId: string, tab: HistoryTab) => {
  const api = useApi();
  const path = { client_id: clientId };
  const query = { clientId, paidOnly: true };

  const jobQuery = useApiQuery(
    '/clients/{client_id}/jobs',
    { path },
    { refetchOnSync: true },
  );
  const jobPages = usePagedItems(jobQuery.data, cursor =>
    api.get('/clients/{client_id}/jobs', { path, query: { cursor } }),
  );
  const cachedJobs = useJobs().filter(job => job.clientId === clientId);

  const paymentQuery = useApiQuery(
    '/payments',
    { query },
    { refetchOnSync: true, skip: tab !== 'payments' },
  );
  const paymentPages = usePagedItems(paymentQuery.data, cursor =>
    api.get('/payments', { query: { ...query, cursor } }),
  );
  const cachedPayments = usePayments().filter(
    payment => payment.clientId === clientId && payment.paidAt,
  );

  const isJobs = tab === 'jobs';
  const { isLoading, error, refetch } = isJobs ? jobQuery : paymentQuery;
  const pages = isJobs ? jobPages : paymentPages;
  return {
    rows: isJobs
      ? mergeRows<Job | Payment>(jobPages.items, cachedJobs)
      : mergeRows<Job | Payment>(paymentPages.items, cachedPayments),
    isLoading: isLoading || pages.isLoadingMore,
    error: error ?? pages.error,
    retry: error ? refetch : pages.loadMore,
    loadMore: pages.loadMore,
  };
};
