import Stack from './Stack';
import Text from './Text';

/** A titled group of a screen's content. `aside` sits opposite the title. */
const Section = ({ title, aside, gap = 10, children }) => (
  <Stack gap={gap}>
    <Stack row justify="space-between">
      <Text variant="heading">{title}</Text>
      {aside}
    </Stack>
    {children}
  </Stack>
);

export default Section;
