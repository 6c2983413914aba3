import { useMemo } from 'react';

import { useAppDispatch } from '../store/hooks';
import { createJob, deleteJob, updateJob } from '../store/jobThunks';

/** Job writes. They work offline; a refusal that arrives within 10 seconds is returned. */
export const useJobActions = () => {
  const dispatch = useAppDispatch();
  return useMemo(
    () => ({
      createJob: (...args: Parameters<typeof createJob>) =>
        dispatch(createJob(...args)),
      updateJob: (...args: Parameters<typeof updateJob>) =>
        dispatch(updateJob(...args)),
      deleteJob: (...args: Parameters<typeof deleteJob>) =>
        dispatch(deleteJob(...args)),
    }),
    [dispatch],
  );
};
