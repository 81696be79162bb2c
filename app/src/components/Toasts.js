import FlashMessage from 'react-native-flash-message';
import styled from 'styled-components/native';
import Column from './Column';
import Notice from './Notice';
import { AboveOverlays } from './Overlay';

const TONES = { success: 'primary', info: 'info', warning: 'warning', danger: 'danger' };

const Toast = ({ message: { message, description, type } }) => (
  <AboveOverlays>
    <Column>
      <Raised tone={TONES[type]} title={description && message} message={description ?? message} />
    </Column>
  </AboveOverlays>
);

/** Shows what `showMessage` is given under the header of the screen in view, where it hides no way out and takes no tap. */
const Toasts = () => <FlashMessage animated={false} duration={4000} MessageComponent={Toast} />;

const Raised = styled(Notice)`
  margin-top: 8px;
  border-width: 1px;
  border-color: ${({ theme, tone }) => theme.colors[tone]};
`;

export default Toasts;
