import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { TOUCH_SIZE } from '../utils/theme';
import Text from './Text';
import Touchable from './Touchable';

/** A screen's own tabs, as pills in its header. `tabs` are `{ value, label }`. */
const HeaderTabs = ({ tabs, value, onChange }) => {
  const strip = useRef(null);
  const offsets = useRef({});
  const reveal = (shown, animated) => strip.current?.scrollTo({ x: Math.max(0, (offsets.current[shown] ?? 0) - 96), animated });

  useEffect(() => {
    reveal(value, true);
  }, [value]);

  const measure = (tab, { x }) => {
    offsets.current[tab.value] = x;
    if (tab.value === value) reveal(value, false);
  };

  return (
    <Strip ref={strip} horizontal showsHorizontalScrollIndicator={false}>
      <Pills role="tablist">
        {tabs.map((tab) => (
          <Target
            key={tab.value}
            role="tab"
            aria-selected={tab.value === value}
            onPress={() => onChange(tab.value)}
            onLayout={({ nativeEvent }) => measure(tab, nativeEvent.layout)}>
            <Pill $selected={tab.value === value}>
              <Text variant="label" tone={tab.value === value ? 'header' : 'onHeader'} numberOfLines={1}>
                {tab.label}
              </Text>
            </Pill>
          </Target>
        ))}
      </Pills>
    </Strip>
  );
};

const Strip = styled(ScrollView)`
  flex-grow: 0;
  margin: 0 -16px -4px;
`;

const Pills = styled.View`
  flex-direction: row;
  gap: 6px;
  padding: 0 16px;
`;

const Target = styled(Touchable)`
  min-height: ${TOUCH_SIZE}px;
  justify-content: center;
`;

const Pill = styled.View`
  padding: 8px 14px;
  border-radius: 20px;
  background-color: ${({ theme, $selected }) => theme.colors[$selected ? 'onHeader' : 'headerPill']};
`;

export default HeaderTabs;
