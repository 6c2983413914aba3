import type { ApiClient } from '../services/api/apiClient';
import { useStoreContext } from '../store/hooks';

export const useApi = (): ApiClient => useStoreContext().api;
