import { useMemo } from 'react';

import type { Schemas } from '../services/api/models';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { signIn, signOut } from '../store/sessionThunks';

export const useSession = () => {
  const dispatch = useAppDispatch();
  const { account, status } = useAppSelector(state => state.session);
  const actions = useMemo(
    () => ({
      signIn: (response: Schemas['VerifyResponse']) =>
        dispatch(signIn(response)),
      /** Also removes the user's cache, queue and drafts from the phone. */
      signOut: () => dispatch(signOut()),
    }),
    [dispatch],
  );
  return {
    session: status === 'signedIn' ? account : null,
    isExpired: status === 'expired',
    ...actions,
  };
};
