import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useMember } from '../../recoil/session';
import { describeWrite } from '../../services/sync/wording';
import { caseOf } from '../../services/sync/rewrites';
import ShareButton from './ShareButton';
import { needsAttention } from './status';

/** All that was typed into a queued write, to read and to share. */
const WriteSheet = ({ write, onShow, onClose }) => {
  const navigation = useNavigation();
  const text = describeWrite(write, useMember()?.displayName);
  const openCase = () => {
    onClose();
    navigation.navigate('Case', { id: caseOf(write) });
  };
  const footer = (
    <Stack>
      <ShareButton text={text} />
      <Stack row wrap>
        {Boolean(caseOf(write)) && <Button grow kind="secondary" label="Open the case" onPress={openCase} />}
        {needsAttention(write) && <Button grow kind="danger" label="Discard" onPress={() => onShow('discard')} />}
      </Stack>
    </Stack>
  );
  return (
    <Sheet title={needsAttention(write) ? 'Not sent' : 'Waiting to be sent'} onClose={onClose} footer={footer}>
      {write.problem && <Notice tone="danger" message={write.problem.message} />}
      <Card>
        <Text selectable>{text}</Text>
      </Card>
    </Sheet>
  );
};

export default WriteSheet;
