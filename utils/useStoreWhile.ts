import { useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand/vanilla';

const ignoreChanges = () => (): void => undefined;

/** A store's state, followed only while it is wanted, so that a screen out of sight does no work. */
export function useStoreWhile<State>(
  store: Pick<StoreApi<State>, 'subscribe' | 'getState'>,
  isWanted: boolean,
): State {
  return useSyncExternalStore(isWanted ? store.subscribe : ignoreChanges, store.getState);
}
