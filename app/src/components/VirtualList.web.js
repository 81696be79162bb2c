import { useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

const TIME_TO_MEASURE = 200;

// FlashList reuses its rows out of order. In a page, the Tab key and screen readers follow that order and not the one on screen.
const VirtualList = ({ ref, ...props }) => {
  const list = useRef(null);
  const retry = useRef(null);
  useImperativeHandle(ref, () => list.current, []);

  // FlatList cannot scroll to a row that it has not measured. Scrolling to its estimated place renders it, and a second try is exact.
  const approach = ({ index, averageItemLength }) => {
    list.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retry.current ??= setTimeout(() => {
      if (index < list.current?.props.data.length) list.current.scrollToIndex({ index, viewPosition: 0.5 });
      retry.current = null;
    }, TIME_TO_MEASURE);
  };

  return <FlatList ref={list} initialNumToRender={15} windowSize={7} tabIndex={0} onScrollToIndexFailed={approach} {...props} />;
};

export default VirtualList;
