import { createContext, type ReactNode, type RefObject, useRef } from 'react';
import { FlatList, type FlatListProps, ScrollView, type ScrollViewProps } from 'react-native';

// A tab stop lets a keyboard scroll content that holds no control.
const SHARED = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' } as const;

/** The nearest scroller, for content that appears at its end and must be seen. */
export const ScrollerContext = createContext<RefObject<ScrollView | null> | null>(null);

export function Scroller(props: ScrollViewProps): ReactNode {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollerContext value={scroller}>
      <ScrollView ref={scroller} {...SHARED} {...props} />
    </ScrollerContext>
  );
}

export function RowList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return (
    <FlatList {...SHARED} keyExtractor={({ id }) => id} windowSize={7} initialNumToRender={14} {...props} />
  );
}
