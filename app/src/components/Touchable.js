import { Pressable } from 'react-native';

const HOVERED = { filter: 'brightness(0.97)' };

/** A control of any shape, which dims while pressed. */
const Touchable = ({ style, disabled, role = 'button', ...props }) => {
  // A browser presses only buttons with the space bar, though people expect it of check boxes, options and tabs too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) props.onPress();
  };
  const look = ({ pressed, hovered }) => [style, hovered && HOVERED, (pressed || disabled) && { opacity: disabled ? 0.45 : 0.6 }];
  return <Pressable role={role} disabled={disabled} style={look} onKeyDown={pressOnSpace} {...props} />;
};

export default Touchable;
