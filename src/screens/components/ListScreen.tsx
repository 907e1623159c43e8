import { LegendList } from '@legendapp/list/react-native';
import { Fragment, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Frame, { useBottomSpace } from './frame/Frame';
import type { FrameProps } from './frame/frameProps';
import Hero from './frame/Hero';
import PullToRefresh, { type OnScroll } from './frame/PullToRefresh';
import Spinner from './Spinner';

const TYPICAL_ROW_HEIGHT = 72;
// The list spends more on placing and measuring an item than a row takes to draw.
const RECYCLED_ROWS_PER_ITEM = 6;
const DRAWN_AHEAD = 400;

interface Props<Item> extends FrameProps {
  data: readonly Item[];
  renderItem(item: Item, index: number): ReactNode;
  keyExtractor(item: Item, index: number): string;
  header?: ReactNode;
  /** Stands in for the rows when there are none. */
  empty?: ReactNode;
  /** Follows the last row. */
  afterRows?: ReactNode;
  onEndReached?(): void;
  loadingMore?: boolean;
  /** Hands a row's views on to the next item. Only for rows that keep no state. */
  recycleRows?: boolean;
}

const ListScreen = <Item,>({
  data,
  renderItem,
  keyExtractor,
  header,
  empty,
  afterRows,
  onEndReached,
  loadingMore,
  recycleRows = false,
  ...frame
}: Props<Item>) => {
  const bottomSpace = useBottomSpace();
  const paddingBottom = frame.footer ? space.sm : bottomSpace;

  const perItem = recycleRows ? RECYCLED_ROWS_PER_ITEM : 1;
  const items = useMemo(
    () =>
      Array.from({ length: Math.ceil(data.length / perItem) }, (_, index) =>
        data.slice(index * perItem, (index + 1) * perItem),
      ),
    [data, perItem],
  );

  const list = (onScroll?: OnScroll) => (
    <LegendList
      data={items}
      extraData={renderItem}
      keyExtractor={([first], index) =>
        keyExtractor(first as Item, index * perItem)
      }
      renderItem={({ item, index }) => (
        <View style={styles.margins}>
          {item.map((row, place) => (
            <Fragment key={place}>
              {renderItem(row, index * perItem + place)}
            </Fragment>
          ))}
        </View>
      )}
      estimatedItemSize={TYPICAL_ROW_HEIGHT * perItem}
      drawDistance={DRAWN_AHEAD}
      recycleItems={recycleRows}
      maintainVisibleContentPosition={false}
      onEndReached={() => onEndReached?.()}
      onEndReachedThreshold={2}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      ListHeaderComponent={
        <View>
          <Hero {...frame} />
          {!!header && (
            <View style={[styles.margins, styles.header]}>{header}</View>
          )}
          {data.length === 0 && <View style={styles.margins}>{empty}</View>}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.margins, styles.end, { paddingBottom }]}>
          {loadingMore && <Spinner />}
          {afterRows}
        </View>
      }
    />
  );

  return (
    <Frame {...frame}>
      {frame.onRefresh ? (
        <PullToRefresh onRefresh={frame.onRefresh}>{list}</PullToRefresh>
      ) : (
        list()
      )}
    </Frame>
  );
};

export default ListScreen;

const styles = StyleSheet.create({
  list: { flex: 1 },
  margins: { paddingHorizontal: space.lg },
  header: { gap: space.md, paddingBottom: space.md },
  end: { gap: space.md, paddingTop: space.md },
});
