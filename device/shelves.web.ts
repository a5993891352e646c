import { clear, createStore, del, get, set } from 'idb-keyval';
import type { Shelf } from './shelves';

export function openShelf(name: string): Shelf {
  const store = createStore(name, 'items');
  return {
    getItem: (key) => get<string>(key, store),
    setItem: (key, text) => set(key, text, store),
    removeItem: (key) => del(key, store),
    async download(key, url) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`The download was refused with ${response.status}`);
      const content = await response.blob();
      await set(key, content, store);
      return content.size;
    },
    async locate(key) {
      const content = await get<Blob>(key, store);
      return content && URL.createObjectURL(content);
    },
    clear: () => clear(store),
  };
}

export const readPickedText = async (uri: string): Promise<string> => (await fetch(uri)).text();
