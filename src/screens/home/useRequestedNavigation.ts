import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { tappedJobOpened } from '../../store/alertsSlice';
import { draftReopened } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/**
 * Opens the job of a tapped alert, and the draft that an expired session interrupted. Both wait in
 * the store until Home mounts, which is when their screens exist.
 */
export const useRequestedNavigation = (): void => {
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const dispatch = useAppDispatch();
  const tappedJobId = useAppSelector(state => state.alerts.tappedJobId);
  const draftRoute = useAppSelector(state => state.drafts.interruptedRoute);

  // A navigator sets its initial state after the mount effects of its screens, which would undo
  // a navigation made in one of them.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);

  useEffect(() => {
    if (isMounted && draftRoute) {
      dispatch(draftReopened());
      navigation.dispatch(
        CommonActions.navigate(draftRoute.name, draftRoute.params),
      );
    }
  }, [isMounted, draftRoute, dispatch, navigation]);

  useEffect(() => {
    if (isMounted && tappedJobId) {
      dispatch(tappedJobOpened());
      // Sheets are drawn above every screen.
      dismissSheets();
      navigation.navigate('JobDetail', { jobId: tappedJobId });
    }
  }, [isMounted, tappedJobId, dismissSheets, dispatch, navigation]);
};
