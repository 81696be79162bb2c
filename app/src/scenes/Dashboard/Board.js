import Stack from '../../components/Stack';
import useWide from '../../utils/useWide';
import Widget from './Widget';

/** The widgets in their order: one under another, or in pairs on a wide screen. */
const Board = ({ widgets }) => {
  const across = useWide() ? 2 : 1;
  const lines = Array.from({ length: Math.ceil(widgets.length / across) }, (_, line) => widgets.slice(line * across, (line + 1) * across));
  return lines.map((line, index) => (
    <Stack key={index} row gap={12} align="stretch">
      {line.map((widget) => (
        <Widget key={widget.position} widget={widget} />
      ))}
    </Stack>
  ));
};

export default Board;
