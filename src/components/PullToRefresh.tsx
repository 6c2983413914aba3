import { useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeTokens } from '../theme';

interface PullToRefreshProps extends Omit<
  RefreshControlProps,
  'refreshing' | 'onRefresh'
> {
  onRefresh: () => Promise<unknown>;
}

/** A `refreshControl` that spins until the promise of `onRefresh` settles. */
export const PullToRefresh = ({
  onRefresh,
  ...controlProps
}: PullToRefreshProps) => {
  const { colors } = useThemeTokens();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refreshContent = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    // On Android, ScrollView passes its content and style through `controlProps`.
    <RefreshControl
      {...controlProps}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
