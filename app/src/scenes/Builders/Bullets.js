import Stack from '../../components/Stack';
import Text from '../../components/Text';

const Bullets = ({ items, label }) => (
  <Stack role="list" aria-label={label}>
    {items.map((item, index) => (
      <Stack key={index} row role="listitem" align="flex-start">
        <Text tone="primary" bold aria-hidden>
          •
        </Text>
        <Stack grow>
          <Text>{item}</Text>
        </Stack>
      </Stack>
    ))}
  </Stack>
);

export default Bullets;
