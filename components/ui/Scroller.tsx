import { createContext, type ReactNode, type Ref, useCallback, useContext, useEffect, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewProps,
} from 'react-native';

// A tab stop lets a keyboard scroll content that holds no control.
const SHARED = { tabIndex: 0, keyboardShouldPersistTaps: 'handled' } as const;
const MARGIN = 12;

type Measurable = Pick<View, 'measureInWindow'>;

const edgesOf = (view: Measurable): Promise<{ top: number; bottom: number }> =>
  new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );

const RevealContext = createContext<(view: Measurable) => void>(() => undefined);

/** It goes back to the top whenever its `subject` changes. */
export function Scroller({ subject, ...props }: ScrollViewProps & { subject?: string }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const waiting = useRef<Measurable[]>([]);

  useEffect(() => {
    if (offset.current > 0) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [subject]);

  const reveal = useCallback((view: Measurable) => {
    if (waiting.current.push(view) > 1) return;
    // Of all that ask within one frame, the topmost is shown.
    requestAnimationFrame(async () => {
      const views = waiting.current.splice(0);
      const viewport = scroller.current?.getNativeScrollRef();
      if (!viewport) return;
      const [frame, ...edges] = await Promise.all([edgesOf(viewport), ...views.map(edgesOf)]);
      const first = edges.reduce((highest, other) => (other.top < highest.top ? other : highest));
      const distance = Math.min(
        first.top - frame.top - MARGIN,
        Math.max(0, first.bottom - frame.bottom + MARGIN),
      );
      scroller.current?.scrollTo({ y: offset.current + distance, animated: false });
    });
  }, []);

  return (
    <RevealContext value={reveal}>
      <ScrollView
        ref={scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
        {...SHARED}
        {...props}
      />
    </RevealContext>
  );
}

/** A view that the nearest scroller brings into sight whenever there is a new `reason` to see it. */
export function InSight({ reason, ...props }: ViewProps & { reason: unknown }): ReactNode {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (reason && view.current) reveal(view.current);
  }, [reason, reveal]);
  return <View ref={view} collapsable={false} {...props} />;
}

export function RowList<Item extends { id: string }>(
  props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> },
): ReactNode {
  return (
    <FlatList {...SHARED} keyExtractor={({ id }) => id} windowSize={7} initialNumToRender={14} {...props} />
  );
}
