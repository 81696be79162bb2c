import { memo } from 'react';
import styled from 'styled-components/native';
import Column from './Column';
import LoadState from './LoadState';
import PullToRefresh from './PullToRefresh';
import VirtualList from './VirtualList';

const idOf = (item) => item.id;

// Memoized, because the list renders again on every scroll.
const Row = memo(function Row({ render, item, index }) {
  return <Cell>{render(item, index)}</Cell>;
});

/** An endless list with its loading, error and empty states. `source` is `{ items, loading, error, refresh, loadMore }`. */
const List = ({ source, renderItem, header, empty, keyExtractor = idOf, ...props }) => {
  const { items, loading, error, refresh, loadMore } = source;
  return (
    <VirtualList
      data={items}
      keyExtractor={keyExtractor}
      renderItem={({ item, index }) => <Row render={renderItem} item={item} index={index} />}
      ListHeaderComponent={<Top>{header}</Top>}
      ListFooterComponent={
        <Bottom>{loading || error ? <LoadState source={source} compact={items.length > 0} /> : items.length === 0 && empty}</Bottom>
      }
      refreshControl={refresh && <PullToRefresh onRefresh={refresh} />}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};

const Cell = styled(Column)`
  padding-top: 10px;
`;

const Top = styled(Column)`
  padding-top: ${({ children }) => (children ? 16 : 6)}px;
`;

const Bottom = styled(Column)`
  padding-top: 10px;
  padding-bottom: 92px;
`;

export default List;
