import { View } from 'react-native';

/** Spaces its children: down the screen, or across it with `row`. `grow` takes the room that is left. */
const Stack = ({ row, gap = 8, wrap, grow, align = row ? 'center' : 'stretch', justify, style, ...props }) => {
  const layout = { flexDirection: row ? 'row' : 'column', flexWrap: wrap ? 'wrap' : 'nowrap', alignItems: align, justifyContent: justify, gap };
  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
};

export default Stack;
