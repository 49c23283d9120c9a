import {useState} from 'react';
import {RefreshControl} from 'react-native';

/** Spins only for a pull, not for a refresh that happens behind the screen. */
export function usePullToRefresh(onRefresh) {
  const [pulled, setPulled] = useState(false);
  async function refresh() {
    setPulled(true);
    await onRefresh();
    setPulled(false);
  }
  return (
    onRefresh && <RefreshControl refreshing={pulled} onRefresh={refresh} />
  );
}
