import { FlatList } from 'react-native';

// FlashList reuses its rows out of order. In a page, the Tab key and screen readers follow that order and not the one on screen.
const VirtualList = (props) => <FlatList initialNumToRender={15} windowSize={7} tabIndex={0} {...props} />;

export default VirtualList;
