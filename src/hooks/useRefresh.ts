import { useCallback, useState } from 'react';

import { useAppDispatch } from '../store/hooks';
import { resumeApp } from '../store/resumeApp';

/** Pull to refresh. It syncs, then reloads every mounted useApiQuery. */
export const useRefresh = () => {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    try {
      await dispatch(resumeApp());
    } finally {
      setIsRefreshing(false);
    }
  }, [dispatch]);

  return { isRefreshing, refresh };
};
