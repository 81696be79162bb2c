import styled from 'styled-components/native';
import { color } from '../../../utils/theme';
import Stack from '../../Stack';
import Text from '../../Text';

const Input = ({ label, help, children }) => (
  <Block role="group" aria-label={label}>
    <Stack gap={2}>
      <Text variant="heading">{label}</Text>
      {Boolean(help) && (
        <Text variant="caption" tone="muted">
          {help}
        </Text>
      )}
    </Stack>
    {children}
  </Block>
);

// The rule down its side shows where a section ends and the form's other questions go on.
const Block = styled.View`
  gap: 16px;
  padding-left: 12px;
  border-left-width: 3px;
  border-color: ${color('primarySoft')};
`;

export default { Input };
