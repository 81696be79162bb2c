import LevelTag from '../../components/LevelTag';
import Stack from '../../components/Stack';
import Text from '../../components/Text';

const RiskScore = ({ score, level }) => (
  <Stack row>
    <Text variant="heading" role="none">{`Score ${score}`}</Text>
    <LevelTag level={level} label={level} />
  </Stack>
);

export default RiskScore;
