import { useAvailability, useServices } from './useRecords';

/** Returns what keeps clients from booking while the link is on, or null. */
export const useMissingBookingSetup = (): 'noService' | 'noHours' | null => {
  const hasService = useServices().some(service => service.active);
  const hasHours = useAvailability().weekly.length > 0;
  if (!hasService) {
    return 'noService';
  }
  return hasHours ? null : 'noHours';
};
