import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { tappedJobOpened } from '../../store/alertsSlice';
import { draftReopened } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/**
 * Opens the job of a tapped alert, and the draft that an expired session interrupted. Both wait in
 * the store until Home mounts, which is when their screens exist.
 */
export const useRequestedNavigation = (): void => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tappedJobId = useAppSelector(state => state.alerts.tappedJobId);
  const draftRoute = useAppSelector(state => state.drafts.interruptedRoute);

  useEffect(() => {
    if (draftRoute) {
      dispatch(draftReopened());
      navigation.dispatch(
        CommonActions.navigate(draftRoute.name, draftRoute.params),
      );
    }
  }, [draftRoute, dispatch, navigation]);

  useEffect(() => {
    if (tappedJobId) {
      dispatch(tappedJobOpened());
      navigation.navigate('JobDetail', { jobId: tappedJobId });
    }
  }, [tappedJobId, dispatch, navigation]);
};
