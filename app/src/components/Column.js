import styled from 'styled-components/native';
import { COLUMN_WIDTH } from '../utils/theme';

/** Keeps content to a readable width, with the screen's side margins. */
const Column = styled.View`
  width: 100%;
  max-width: ${COLUMN_WIDTH}px;
  align-self: center;
  padding: 0 16px;
`;

export default Column;
