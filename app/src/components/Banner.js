import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { colorsOfTone, TOUCH_SIZE } from '../utils/theme';
import Column from './Column';
import Stack from './Stack';
import Text from './Text';
import Touchable from './Touchable';

/** A strip across the top of the home screens, which leads to whatever needs attention. It takes a Tag's tones. */
const Banner = ({ tone, icon, title, detail, ...props }) => {
  const [ground, ink] = colorsOfTone(tone);
  return (
    <Strip $ground={ground} aria-live={tone === 'danger' || tone === 'accent' ? 'assertive' : 'polite'} {...props}>
      <Column>
        <Stack row gap={10}>
          <Icon name={icon} tone={ink} />
          <Stack grow gap={0}>
            <Text variant="label" tone={ink} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
            {Boolean(detail) && (
              <Text variant="caption" tone={ink} numberOfLines={2} maxFontSizeMultiplier={1.3}>
                {detail}
              </Text>
            )}
          </Stack>
          <Icon name="chevron-right" tone={ink} />
        </Stack>
      </Column>
    </Strip>
  );
};

const Strip = styled(Touchable)`
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  margin-bottom: 1px;
  padding: 8px 0;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
`;

export default Banner;
