import styled from 'styled-components/native';
import { formatInZone } from '#rules/time/clock';
import Text from './Text';

const DateBlock = ({ time, zone }) => (
  <Block>
    <Text variant="title" tone="primary" role="none" maxFontSizeMultiplier={1.3}>
      {formatInZone(time, zone, 'D')}
    </Text>
    <Text variant="caption" tone="muted" bold maxFontSizeMultiplier={1.3}>
      {formatInZone(time, zone, 'MMM')}
    </Text>
  </Block>
);

const Block = styled.View`
  min-width: 40px;
  align-items: center;
`;

export default DateBlock;
