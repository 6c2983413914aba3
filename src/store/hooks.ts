import { useDispatch, useSelector, useStore } from 'react-redux';

import type { AppStore } from './createStore';
import type { RootState } from './rootReducer';
import type { AppDispatch, AppThunk, StoreContext } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

const getContext: AppThunk<StoreContext> = (_dispatch, _getState, context) =>
  context;

export const useStoreContext = (): StoreContext => useAppDispatch()(getContext);
