import { LegendList } from '@legendapp/list/react-native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import Frame, { useBottomSpace } from './frame/Frame';
import type { FrameProps } from './frame/frameProps';
import Hero from './frame/Hero';
import PullToRefresh, { type OnScroll } from './frame/PullToRefresh';
import Spinner from './Spinner';

const TYPICAL_ROW_HEIGHT = 72;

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

  // A browser gives a covered screen no size, so no number of new rows would ever fill it.
  const [rowsWhenCovered, setRowsWhenCovered] = useState<readonly Item[]>();
  const rows = rowsWhenCovered ?? data;

  const list = (onScroll?: OnScroll) => (
    <LegendList
      data={rows}
      extraData={renderItem}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => (
        <View style={styles.margins}>{renderItem(item, index)}</View>
      )}
      estimatedItemSize={TYPICAL_ROW_HEIGHT}
      recycleItems={recycleRows}
      maintainVisibleContentPosition={false}
      onEndReached={() => rowsWhenCovered || onEndReached?.()}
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
          {rows.length === 0 && <View style={styles.margins}>{empty}</View>}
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
      <View
        style={styles.list}
        onLayout={({ nativeEvent: { layout } }) =>
          setRowsWhenCovered(layout.height > 0 ? undefined : rows)
        }
      >
        {frame.onRefresh ? (
          <PullToRefresh onRefresh={frame.onRefresh}>{list}</PullToRefresh>
        ) : (
          list()
        )}
      </View>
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
