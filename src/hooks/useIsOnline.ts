import { selectIsOnline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

/** True while the phone has a network and the latest request got a response. */
export const useIsOnline = (): boolean => useAppSelector(selectIsOnline);
