import Svg, { Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

const HEIGHT = 10;

const Bar = ({ share, tone }) => {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={HEIGHT} aria-hidden>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.mutedSoft} />
      {share > 0 && <Rect width={`${Math.max(2, share * 100)}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />}
    </Svg>
  );
};

/** A bar chart whose every figure is also text. A bar is `{ label, value, figure?, tone? }`; `most` is the value of a full one. */
const Bars = ({ bars, most = Math.max(...bars.map(({ value }) => value)) }) => (
  <Stack gap={10}>
    {bars.map(({ label, value, figure = String(value), tone = 'primary' }, index) => (
      <Stack key={index} gap={4} accessible>
        <Stack row justify="space-between">
          <Text>{label}</Text>
          <Text bold style={{ flexShrink: 0 }}>
            {figure}
          </Text>
        </Stack>
        <Bar share={value / most} tone={tone} />
      </Stack>
    ))}
  </Stack>
);

export default Bars;
