export interface List<Item> {
  items: Item[];
  removedIds: string[];
  /** Send this back as `updatedSince`. It is the server's time, never the phone's. */
  syncedAt: string;
  /** True when `items` replaces the cached list, false when it holds only changes. */
  whole: boolean;
}

export interface Page<Item> extends List<Item> {
  nextCursor: string | null;
}
