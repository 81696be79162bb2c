import styled from 'styled-components/native';
import { color } from '../../utils/theme';

/** The line down the side of a corrected entry or an amendment. */
const Revised = styled.View`
  padding-left: 10px;
  border-left-width: 3px;
  border-color: ${color('info')};
`;

export default Revised;
