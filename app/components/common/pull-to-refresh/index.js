import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from 'hooks/useTheme';

/** A list's `refreshControl`. It spins until the promise from `onRefresh` settles, and never for a background refresh. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      refreshing={isRefreshing}
      tintColor={colors.primary}
      onRefresh={handleRefresh}
      {...controlProps}
    />
  );
}
