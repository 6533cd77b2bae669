import { useState } from 'react';
import { refreshAll } from '@/api/query-client';

export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
