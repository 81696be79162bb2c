import Svg, { Path } from 'react-native-svg';

const OUTLINES = {
  incidents: 'M12 2.8l7.5 2.7v6c0 4.7-3 8.1-7.5 9.9-4.5-1.8-7.5-5.2-7.5-9.9v-6zM9 10h6M9 13.5h4',
  activity: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18zM12 7.5V12l3.2 2',
  dashboard: 'M3.5 20.5h17M6.5 17v-5M12 17V4.5M17.5 17V9',
  settings: 'M4 7h8M17 7h3M4 17h3M12 17h8M14.5 4.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5zM9.5 14.5a2.5 2.5 0 1 0 0 5 2.5 2.5 0 0 0 0-5z',
};

const LineIcon = ({ name, color, size = 24 }) => (
  <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <Path d={OUTLINES[name]} fill="none" stroke={color} strokeWidth={1.8} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
);

export default LineIcon;
