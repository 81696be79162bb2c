import { useState } from 'react';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { layOutWorkflow } from '#rules/editing/diagram';
import { listOf } from '#rules/text';
import Touchable from '../../../components/Touchable';
import { textSize } from '../../../utils/theme';

const RADIUS = 12;
const BEND = 5;
const HEAD = 7;
const FONT = Platform.select({ web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });
const INKS = { title: 'text', label: 'text', note: 'muted' };

const towards = ([x, y], [toX, toY], distance) => [x + Math.sign(toX - x) * distance, y + Math.sign(toY - y) * distance];

// Drawn from the tip backwards, so that the dashes of lines that share a track fall on each other.
const lineOf = (forwards) =>
  [...forwards]
    .reverse()
    .map((point, index, points) => {
      if (index === 0) return `M${towards(point, points[1], HEAD)}`;
      if (index === points.length - 1) return `L${point}`;
      return `L${towards(point, points[index - 1], BEND)} Q${point} ${towards(point, points[index + 1], BEND)}`;
    })
    .join(' ');

const headOf = (points) => {
  const [before, tip] = points.slice(-2);
  const [x, y] = towards(tip, before, HEAD);
  const [across, down] = x === tip[0] ? [4.5, 0] : [0, 4.5];
  return `M${tip} L${x + across},${y + down} L${x - across},${y - down} Z`;
};

const Words = ({ texts, colors }) =>
  texts.map(({ text, style, size, x, y, anchor }) => (
    <Text
      key={y}
      x={x}
      y={y}
      textAnchor={anchor}
      fontSize={size}
      fontFamily={FONT}
      fontWeight={style === 'title' ? '700' : '400'}
      fill={colors[INKS[style]]}>
      {text}
    </Text>
  ));

const spoken = (status, arrows) => {
  const targets = arrows.filter(({ from }) => from === status).map(({ to }) => to);
  return `${status}. ${targets.length > 0 ? `Leads to ${listOf([...new Set(targets)])}` : 'Leads nowhere'}.`;
};

/** A workflow drawn to the width it is given. Each status is also a button, which tells a screen reader where it leads. */
const Diagram = ({ workflow, role }) => {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const [chosen, setChosen] = useState(null);
  const { width, height, boxes, arrows } = layOutWorkflow(workflow, { width: room, role, scale: textSize(fontScale) });
  const isLit = ({ from }) => chosen === null || chosen === from;

  return (
    <View onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.width))}>
      {room > 0 && (
        <ScrollView horizontal scrollEnabled={width > room} role="group" aria-label="Workflow diagram">
          <Svg width={width} height={height} aria-hidden>
            {boxes.map(({ status, closes, headHeight, texts, ...frame }) => (
              <G key={status}>
                <Rect {...frame} rx={RADIUS} fill={colors.card} />
                <Rect {...frame} height={headHeight} rx={RADIUS} fill={colors[closes ? 'mutedSoft' : 'primarySoft']} />
                <Rect
                  {...frame}
                  rx={RADIUS}
                  fill="none"
                  stroke={colors[status === chosen ? 'primary' : 'outline']}
                  strokeWidth={status === chosen ? 3 : 1}
                />
                <Words texts={texts} colors={colors} />
              </G>
            ))}
            {[...arrows]
              .sort((a, b) => isLit(a) - isLit(b))
              .map((arrow) => {
                const ink = isLit(arrow) ? colors[arrow.way === 'back' ? 'warning' : 'primary'] : colors.line;
                return (
                  <G key={arrow.index}>
                    <Path
                      d={lineOf(arrow.points)}
                      fill="none"
                      stroke={ink}
                      strokeWidth={2}
                      strokeDasharray={arrow.way === 'back' ? '5 3' : undefined}
                    />
                    <Path d={headOf(arrow.points)} fill={ink} />
                    <Words texts={arrow.texts} colors={colors} />
                  </G>
                );
              })}
          </Svg>
          {boxes.map((box) => (
            <Touchable
              key={box.status}
              style={placeOf(box)}
              aria-label={spoken(box.status, arrows)}
              onPress={() => setChosen(box.status === chosen ? null : box.status)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
};

const placeOf = ({ x, y, width, height }) => ({ position: 'absolute', left: x, top: y, width, height });

export default Diagram;
