import { useState } from 'react';

export interface Editor<Item> {
  /** The form's props while it is open. */
  props: { item?: Item; onClose(): void } | undefined;
  create(): void;
  edit(item: Item): void;
}

export function useEditor<Item>(): Editor<Item> {
  const [opened, setOpened] = useState<{ item?: Item }>();
  return {
    props: opened && { ...opened, onClose: () => setOpened(undefined) },
    create: () => setOpened({}),
    edit: (item) => setOpened({ item }),
  };
}
