import { showMessage } from 'react-native-flash-message';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LabelledValue from '../../components/LabelledValue';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { shareText } from '../../services/device/files';

/** A value that has to be pasted into another platform. */
const Shareable = ({ label, value, testID }) => {
  const share = () => shareText(value).catch(() => showMessage({ message: 'Select the text and copy it instead.', type: 'warning' }));
  return (
    <Card row gap={4}>
      <Stack grow>
        <LabelledValue label={label}>
          <Text selectable testID={testID}>
            {value}
          </Text>
        </LabelledValue>
      </Stack>
      <IconButton icon="content-copy" tone="primary" label={`Copy the ${label.toLowerCase()}`} onPress={share} />
    </Card>
  );
};

export default Shareable;
