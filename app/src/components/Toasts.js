import FlashMessage from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import Column from './Column';
import Notice from './Notice';

const TONES = { success: 'primary', info: 'info', warning: 'warning', danger: 'danger' };

const Toast = ({ message: { message, description, type } }) => {
  const { top } = useSafeAreaInsets();
  return (
    <Column style={{ paddingTop: top + 8 }}>
      <Raised tone={TONES[type]} title={description && message} message={description ?? message} />
    </Column>
  );
};

/** Where `showMessage` appears. */
const Toasts = () => <FlashMessage position="top" duration={3500} MessageComponent={Toast} />;

const Raised = styled(Notice)`
  border-width: 1px;
  border-color: ${({ theme, tone }) => theme.colors[tone]};
`;

export default Toasts;
