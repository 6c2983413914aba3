import { useState } from 'react';

import { catchApiError, type ApiFailure } from '../services/api/errors';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** Appends further pages to `firstPage`. They are dropped when `firstPage` changes. */
export const usePagedItems = <Item>(
  firstPage: Page<Item> | undefined,
  loadPage: (cursor: string) => Promise<Page<Item>>,
) => {
  const [extension, setExtension] = useState<{
    firstPage: Page<Item>;
    allPages: Page<Item>;
  }>();
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const [error, setError] = useState<ApiFailure | null>(null);
  const allPages =
    extension && extension.firstPage === firstPage
      ? extension.allPages
      : firstPage;

  const loadMore = async () => {
    if (!firstPage || !allPages?.nextCursor || isLoadingMore) {
      return;
    }
    setIsLoadingMore(true);
    const result = await catchApiError(loadPage(allPages.nextCursor));
    setIsLoadingMore(false);
    setError(result.ok ? null : result.error);
    if (result.ok) {
      const items = [...allPages.items, ...result.data.items];
      setExtension({ firstPage, allPages: { ...result.data, items } });
    }
  };

  return {
    items: allPages?.items,
    hasMore: Boolean(allPages?.nextCursor),
    loadMore,
    isLoadingMore,
    error,
  };
};
