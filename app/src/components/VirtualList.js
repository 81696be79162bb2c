import { FlashList } from '@shopify/flash-list';

// Otherwise a new first row would arrive above the top of the screen.
const FROM_THE_TOP = { disabled: true };

const VirtualList = (props) => <FlashList maintainVisibleContentPosition={FROM_THE_TOP} {...props} />;

export default VirtualList;
