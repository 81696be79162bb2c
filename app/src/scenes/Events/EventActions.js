import { useNavigation } from '@react-navigation/native';
import { canReturn } from '#rules/access/inbox';
import Button from '../../components/Button';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useMember } from '../../recoil/session';

const EventActions = ({ externalEvent, onStep }) => {
  const navigation = useNavigation();
  const member = useMember();
  const { state, draftId, incidentId, incidentNumber, handledBy } = externalEvent;
  if (incidentId) return <Button label={`Open incident #${incidentNumber}`} onPress={() => navigation.navigate('Case', { id: incidentId })} />;
  if (state === 'new') {
    return (
      <Stack row wrap>
        <Button grow kind="secondary" label="Dismiss" onPress={() => onStep('dismiss')} />
        <Button grow label="Convert" onPress={() => onStep('convert')} />
      </Stack>
    );
  }
  if (!member || !canReturn(externalEvent, member)) return <Text tone="muted">A director can return it to the inbox.</Text>;
  return (
    <Stack row wrap>
      <Button grow kind="secondary" label="Return to inbox" onPress={() => onStep('return')} />
      {Boolean(draftId) && handledBy === member.id && (
        <Button grow label="Open draft" onPress={() => navigation.navigate('Report', { id: draftId })} />
      )}
    </Stack>
  );
};

export default EventActions;
