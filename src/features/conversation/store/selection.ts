import { difference, union } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

/** The messages that the member has picked, to act on together. */
export interface Selection {
  ids: string[];
  /** Takes those of one bubble, which for an album are several. */
  toggle: (ids: string[]) => void;
  clear: () => void;
}

export function createSelection(): StoreApi<Selection> {
  return createStore<Selection>((set, get) => ({
    ids: [],
    toggle(toggled) {
      const { ids } = get();
      const isSelected = toggled.some(id => ids.includes(id));

      set({ ids: isSelected ? difference(ids, toggled) : union(ids, toggled) });
    },
    clear: () => set({ ids: [] }),
  }));
}

export function hasAny({ ids }: Selection): boolean {
  return ids.length > 0;
}
