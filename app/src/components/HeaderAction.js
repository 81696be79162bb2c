import { useId } from 'react';
import styled from 'styled-components/native';
import Icon from '../icons/Icon';
import { color, TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

/** An icon in a screen's header, over a `caption` of a word or two. `label` may say more, for screen readers. `count` is of what is new there. */
const HeaderAction = ({ icon, label, caption = label, count = 0, ...props }) => {
  const badgeId = useId();
  const described = count > 0 && { accessibilityHint: `${count} new`, 'aria-describedby': badgeId };
  return (
    <Target aria-label={label} {...described} {...props}>
      <Icon name={icon} tone="onHeader" size={22} />
      <Text variant="small" tone="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {caption}
      </Text>
      {count > 0 && (
        <Badge id={badgeId}>
          <Text variant="small" tone="header" bold maxFontSizeMultiplier={1.15}>
            {count > 99 ? '99+' : count}
          </Text>
        </Badge>
      )}
    </Target>
  );
};

const Badge = styled.View`
  position: absolute;
  top: -2px;
  left: 55%;
  min-width: 18px;
  align-items: center;
  padding: 0 4px;
  border-radius: 9px;
  background-color: ${color('onHeader')};
`;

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
