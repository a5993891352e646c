import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', unknown]]>>;

const restorers: (() => Promise<void> | void)[] = [];

/** A store that survives a restart. */
export function persistedStore<State>(name: string, initial: State): PersistedStore<State> {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create<State>()(persist(() => initial, { name, storage, skipHydration: true }));
  restorers.push(store.persist.rehydrate);
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}
