import type { Job } from '../services/api/models';
import { useAppSelector } from '../store/hooks';
import { useBusiness } from './useRecords';

/** Returns a function that finds where a job's messages go: the booking's details, else the client's. */
export const useGetJobContact = () => {
  const clients = useAppSelector(state => state.records.clients);
  const { capabilities } = useBusiness();

  return (job: Job) => {
    const contact =
      job.contact ?? (job.clientId ? clients[job.clientId] : null);
    const phoneE164 = contact?.phoneE164 ?? null;
    const email = contact?.email ?? null;
    return {
      phoneE164,
      email,
      canBeNotified: Boolean((phoneE164 && capabilities.sms) || email),
    };
  };
};
