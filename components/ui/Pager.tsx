import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type LayoutRectangle, ScrollView, View } from 'react-native';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props<Item> {
  items: Item[];
  startAt?: number;
  renderPage(item: Item, size: LayoutRectangle): ReactElement;
  /** A control for the page in view, shown beside its number. */
  renderCommand?(item: Item): ReactNode;
}

/** One item at a time, turned by a swipe or by the arrows. */
export function Pager<Item extends { id: string }>({
  items,
  startAt = 0,
  renderPage,
  renderCommand,
}: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const list = useRef<FlatList<Item>>(null);
  const [size, setSize] = useState<LayoutRectangle>();
  const [reached, setReached] = useState(startAt);
  const page = Math.max(0, Math.min(reached, items.length - 1));
  const current = items[page];

  function turnTo(index: number): void {
    setReached(index);
    list.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <View className="flex-1">
      {/* A screen that is out of sight measures zero, which would lose the page. */}
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
        testID="pager"
      >
        {size && (
          <FlatList
            ref={list}
            horizontal
            pagingEnabled
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            data={items}
            initialScrollIndex={startAt}
            initialNumToRender={1}
            windowSize={3}
            getItemLayout={(_items, index) => ({ index, length: size.width, offset: size.width * index })}
            onScroll={({ nativeEvent }) => setReached(Math.round(nativeEvent.contentOffset.x / size.width))}
            renderItem={({ item, index }) => (
              <ScrollView
                aria-hidden={index !== page}
                tabIndex={index === page ? 0 : -1}
                style={{ width: size.width, height: size.height }}
                contentContainerClassName="grow"
              >
                {renderPage(item, size)}
              </ScrollView>
            )}
          />
        )}
      </View>
      <View className="flex-row items-center justify-center gap-2 bg-page px-2 py-1">
        <IconButton
          isStepper
          icon="chevron-back"
          label={t('common.previous')}
          disabled={page === 0}
          onPress={() => turnTo(page - 1)}
        />
        <Text variant="strong" aria-live="polite">
          {t('common.position', { position: page + 1, total: items.length })}
        </Text>
        <IconButton
          isStepper
          icon="chevron-forward"
          label={t('common.next')}
          disabled={page === items.length - 1}
          onPress={() => turnTo(page + 1)}
        />
        <View className="absolute right-2">{current && renderCommand?.(current)}</View>
      </View>
    </View>
  );
}
