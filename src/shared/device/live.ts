import type { StoreApi } from 'zustand';

/** A value that changes by itself, to read with `useStore` or to subscribe to. */
export type Live<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;
