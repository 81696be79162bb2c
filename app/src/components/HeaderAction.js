import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

/** An icon in a screen's header, over a `caption` of a word or two. `label` may say more, for screen readers. */
const HeaderAction = ({ icon, label, caption = label, ...props }) => (
  <Target aria-label={label} {...props}>
    <Icon name={icon} tone="onHeader" size={22} />
    <Text variant="small" tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.15}>
      {caption}
    </Text>
  </Target>
);

const Target = styled(Touchable)`
  min-width: ${TOUCH_SIZE + 4}px;
  min-height: ${TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
  gap: 1px;
  padding: 0 6px;
  border-radius: 12px;
`;

export default HeaderAction;
