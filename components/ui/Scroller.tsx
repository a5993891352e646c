import type { ReactNode } from 'react';
import { FlatList, type FlatListProps, ScrollView, type ScrollViewProps } from 'react-native';

// A tab stop lets a keyboard scroll content that holds no control.
const SHARED = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' } as const;

export function Scroller(props: ScrollViewProps): ReactNode {
  return <ScrollView {...SHARED} {...props} />;
}

export function RowList<Item extends { id: string }>(props: FlatListProps<Item>): ReactNode {
  return <FlatList {...SHARED} windowSize={7} initialNumToRender={14} {...props} />;
}
