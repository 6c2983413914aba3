import { useMemo } from 'react';

import { CACHED_HISTORY_DAYS } from '../../config/limits';
import { useApi } from '../../hooks/useApi';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { usePagedItems } from '../../hooks/usePagedItems';
import { usePayments } from '../../hooks/useRecords';
import { countDaysBetween } from '../../utils/dates';
import { isPaid } from '../../utils/payments';
import { toMilliseconds } from '../../utils/time';
import { isInRange, listDayEntries, type DateRange } from './earningsPeriod';

const PAGE_SIZE = 20;

const useIsCached = ({ from }: DateRange): boolean =>
  countDaysBetween(from, useToday()) < CACHED_HISTORY_DAYS;

/** The server's daily totals. Until they arrive, a recent range uses the cached payments. */
export const useDayTotals = (range: DateRange) => {
  const { toDate } = useFormatter();
  const payments = usePayments();
  const isCached = useIsCached(range);
  const { data, error, refetch } = useApiQuery(
    '/earnings',
    { query: range },
    { refetchOnSync: true },
  );
  const days = useMemo(
    () =>
      data?.items ?? (isCached ? listDayEntries(payments, toDate) : undefined),
    [data, isCached, payments, toDate],
  );
  return { days, error, refetch };
};

/** The payments received in `range`, newest first, with the same fallback as useDayTotals. */
export const usePaidPayments = (range: DateRange) => {
  const api = useApi();
  const { toDate } = useFormatter();
  const payments = usePayments();
  const isCached = useIsCached(range);
  const query = { ...range, paidOnly: true, limit: PAGE_SIZE };
  const firstPage = useApiQuery(
    '/payments',
    { query },
    { refetchOnSync: true },
  );
  const pages = usePagedItems(firstPage.data, cursor =>
    api.get('/payments', { query: { ...query, cursor } }),
  );

  const listCachedPayments = () =>
    payments
      .filter(isPaid)
      .filter(payment => isInRange(toDate(payment.paidAt), range))
      .sort((a, b) => toMilliseconds(b.paidAt) - toMilliseconds(a.paidAt))
      .slice(0, firstPage.error ? undefined : PAGE_SIZE);

  return {
    ...pages,
    items: pages.items ?? (isCached ? listCachedPayments() : undefined),
    firstPageError: firstPage.error,
    refetch: firstPage.refetch,
  };
};
