import styled from 'styled-components/native';

/** Keeps content to a readable width, with the screen's side margins. */
const Column = styled.View`
  width: 100%;
  max-width: ${({ theme }) => theme.columnWidth}px;
  align-self: center;
  padding: 0 16px;
`;

export default Column;
