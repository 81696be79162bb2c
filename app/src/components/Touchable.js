import { Pressable } from 'react-native';

/** A button of any shape, which dims while pressed. */
const Touchable = ({ style, disabled, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    style={({ pressed }) => [style, (pressed || disabled) && { opacity: disabled ? 0.45 : 0.6 }]}
    {...props}
  />
);

export default Touchable;
