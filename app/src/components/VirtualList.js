import { FlashList } from '@shopify/flash-list';

// FlashList keeps the visible rows in place by default, which would hide a new first row above the top of the screen.
const FROM_THE_TOP = { disabled: true };

const VirtualList = (props) => <FlashList maintainVisibleContentPosition={FROM_THE_TOP} {...props} />;

export default VirtualList;
