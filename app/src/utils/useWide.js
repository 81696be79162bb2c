import { useWindowDimensions } from 'react-native';
import { TEXT_SCALE } from './textScale';
import { WIDE_FROM } from './theme';

/** Whether the window is a desktop's, or a tablet's on its side. */
const useWide = () => useWindowDimensions().width >= WIDE_FROM * Math.max(1, TEXT_SCALE);

export default useWide;
