import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { color, textSize } from '../utils/theme';
import useWide from '../utils/useWide';
import Column from './Column';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Stack from './Stack';
import Text, { MostEnlarged } from './Text';

const FLOATING = { maxWidth: textSize(560), marginBottom: 24, borderRadius: 16 };

/**
 * A dialog that rises from the bottom, or stands in the middle of a wide window. Render it only while it is open.
 * With `holdsInput`, a stray tap outside does not close it.
 */
const Sheet = ({ title, onClose, holdsInput, footer, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  const wide = useWide();
  // A sheet that opens from a header scrolls, so the header's limit on text does not hold in it.
  return (
    <MostEnlarged value={undefined}>
      <Overlay transparent label={title} onClose={onClose}>
        <Backdrop behavior="padding" style={{ paddingTop: top + 24 }} $wide={wide}>
          <Pressable style={StyleSheet.absoluteFill} onPress={holdsInput ? undefined : onClose} accessible={false} tabIndex={-1} />
          <Panel style={[{ paddingBottom: bottom + 16 }, wide && FLOATING]}>
            <Stack row justify="space-between">
              <Text variant="heading">{title}</Text>
              <Close icon="close" label="Dismiss" tone="muted" onPress={onClose} />
            </Stack>
            <Body keyboardShouldPersistTaps="handled">
              <Content>{children}</Content>
            </Body>
            {footer}
          </Panel>
        </Backdrop>
      </Overlay>
    </MostEnlarged>
  );
};

const Backdrop = styled(KeyboardAvoidingView)`
  flex: 1;
  justify-content: ${({ $wide }) => ($wide ? 'center' : 'flex-end')};
  background-color: ${color('shadow')};
`;

const Panel = styled(Column)`
  flex-shrink: 1;
  gap: 8px;
  padding-top: 8px;
  border-top-left-radius: 16px;
  border-top-right-radius: 16px;
  border-width: 1px;
  border-color: ${color('line')};
  background-color: ${color('sheet')};
`;

const Close = styled(IconButton)`
  margin-right: -12px;
`;

const Body = styled(ScrollView)`
  flex-grow: 0;
  margin: 0 -4px;
`;

const Content = styled.View`
  gap: 16px;
  padding: 0 4px 8px;
`;

export default Sheet;
