import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import Touchable from './Touchable';

/** A soft grey card, and a button if it has `onPress`. `row` lays its children across. */
const Card = ({ row, gap = row ? 12 : 8, style, ...props }) => {
  const { colors } = useTheme();
  const Shape = props.onPress ? Touchable : View;
  const look = { gap, padding: 14, borderRadius: 16, backgroundColor: colors.card };
  return <Shape style={[look, row && { flexDirection: 'row', alignItems: 'center' }, style]} {...props} />;
};

export default Card;
