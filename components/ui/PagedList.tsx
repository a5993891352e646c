import type { ReactNode } from 'react';
import { type FlatListProps, View } from 'react-native';
import type { Paged } from '@/hooks/lists';
import { Loaded, Spinner } from './Loaded';
import { FailureNote } from './Note';
import { RowList } from './Scroller';

type Props<Item> = Omit<FlatListProps<Item>, 'data'> & { pages: Paged<Item> };

/** A list that comes in pages. It never looks complete while more is to come, nor current while it is being replaced. */
export function PagedList<Item extends { id: string }>({ pages, ...list }: Props<Item>): ReactNode {
  const rest = pages.error ? <FailureNote error={pages.error} /> : <Spinner />;
  return (
    <Loaded from={pages}>
      {(items) => (
        <View className="flex-1">
          <RowList
            data={items}
            onEndReached={pages.loadMore}
            ListFooterComponent={pages.hasMore ? <View className="px-4">{rest}</View> : null}
            {...list}
          />
          {pages.isOutdated && (
            <View className="absolute inset-0 bg-page/70">
              <Spinner />
            </View>
          )}
        </View>
      )}
    </Loaded>
  );
}
