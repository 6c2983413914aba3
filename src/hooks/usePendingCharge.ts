import { usePayments } from './useRecords';

/** A job has at most one pending charge. */
export const usePendingCharge = (jobId: string | undefined) =>
  usePayments().find(
    payment => payment.jobId === jobId && payment.status === 'pending',
  );
