import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { ThemeProvider } from 'styled-components/native';
import Column from '../../components/Column';
import IconButton from '../../components/IconButton';
import Overlay from '../../components/Overlay';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { themes } from '../../utils/theme';

/** The dark full screen of the camera and the viewer. `heading` takes the title's place. */
const Stage = ({ title, heading, actions, closeLabel, onClose, children }) => {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose}>
      <ThemeProvider theme={themes.dark}>
        <Ground style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}>
          <Bar row>
            <IconButton icon="close" label={closeLabel} tone="text" onPress={onClose} />
            <Stack grow row>
              {heading ?? <Text variant="heading">{title}</Text>}
            </Stack>
            {actions}
          </Bar>
          {children}
        </Ground>
      </ThemeProvider>
    </Overlay>
  );
};

export const Middle = styled.View`
  flex: 1;
  justify-content: center;
  overflow: hidden;
`;

export const Controls = styled(Column)`
  gap: 8px;
  padding-top: 8px;
  padding-bottom: 12px;
`;

const Ground = styled.View`
  flex: 1;
  background-color: black;
`;

const Bar = styled(Stack)`
  padding: 4px;
`;

export default Stage;
