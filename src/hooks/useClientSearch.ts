import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';

import { useAppSelector } from '../store/hooks';
import { selectClients } from '../store/recordSelectors';
import { buildClientIndex, searchClients } from '../utils/clientSearch';

const selectClientIndex = createSelector([selectClients], buildClientIndex);

/** The clients that match `query`, sorted by name. A blank query matches all. */
export const useClientSearch = (query: string) => {
  const index = useAppSelector(selectClientIndex);
  return useMemo(() => searchClients(index, query), [index, query]);
};
