import styled, { useTheme } from 'styled-components/native';
import Stack from '../components/Stack';
import Text from '../components/Text';
import LineIcon from '../icons/LineIcon';
import { color } from '../utils/theme';

export const BRAND_HEIGHT = 68;

/** The background of the tab bar on a wide screen, with the app's name at the top. */
const Brand = ({ top }) => (
  <Ground style={{ paddingTop: top }} aria-hidden>
    <Name row>
      <LineIcon name="incidents" color={useTheme().colors.onHeader} size={30} />
      <Text variant="heading" role="none" tone="onHeader">
        SIMS
      </Text>
    </Name>
  </Ground>
);

const Ground = styled.View`
  flex: 1;
  background-color: ${color('header')};
`;

const Name = styled(Stack)`
  height: ${BRAND_HEIGHT}px;
  padding-left: 26px;
`;

export default Brand;
