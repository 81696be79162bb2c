import { useEffect, useRef } from 'react';
import HeaderPill from './HeaderPill';
import HeaderStrip from './HeaderStrip';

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
    <HeaderStrip ref={strip} role="tablist">
      {tabs.map((tab) => (
        <HeaderPill
          key={tab.value}
          role="tab"
          label={tab.label}
          selected={tab.value === value}
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          onLayout={({ nativeEvent }) => measure(tab, nativeEvent.layout)}
        />
      ))}
    </HeaderStrip>
  );
};

export default HeaderTabs;
