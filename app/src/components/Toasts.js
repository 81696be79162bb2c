import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SIDE_BAR_WIDTH } from '../utils/theme';
import useWide from '../utils/useWide';
import Column from './Column';
import Notice from './Notice';
import { AboveOverlays } from './Overlay';

const TONES = { success: 'primary', info: 'info', warning: 'warning', danger: 'danger' };

const Toast = ({ message: { message, description, type } }) => {
  const { top } = useSafeAreaInsets();
  // On a wide screen it lines up with the content, beside the tab bar.
  return (
    <AboveOverlays>
      <Column style={{ paddingTop: top + 8, left: useWide() ? SIDE_BAR_WIDTH / 2 : 0 }}>
        <Raised tone={TONES[type]} title={description && message} message={description ?? message} />
      </Column>
    </AboveOverlays>
  );
};

/** Where `showMessage` appears. */
const Toasts = () => <FlashMessage position="top" duration={3500} MessageComponent={Toast} />;

const Raised = styled(Notice)`
  border-width: 1px;
  border-color: ${({ theme, tone }) => theme.colors[tone]};
`;

export default Toasts;
