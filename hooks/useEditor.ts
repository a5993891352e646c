import { useState } from 'react';

export interface Editor<Item> {
  /** The form's props while it is open. */
  props: { item?: Item; onClose(): void } | undefined;
  create(): void;
  edit(item: Item): void;
}

/** The open item follows `liveItems`. One that leaves the list stays open, so that nothing typed is lost. */
export function useEditor<Item extends { id: string }>(liveItems: Item[] = []): Editor<Item> {
  const [opened, setOpened] = useState<{ item?: Item }>();
  return {
    props: opened && {
      item: liveItems.find(({ id }) => id === opened.item?.id) ?? opened.item,
      onClose: () => setOpened(undefined),
    },
    create: () => setOpened({}),
    edit: (item) => setOpened({ item }),
  };
}
