import { ProgressBar } from 'react-native-paper';
import { capitalize } from '#rules/text';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';

const CheckProgress = ({ stage, done, total }) => (
  <Notice
    icon="shield-sync-outline"
    title="The server is checking the record"
    message={
      stage === 'waiting' ? 'Waiting for its turn. You can leave this screen.' : `${capitalize(stage)}${total ? `: ${done} of ${total}` : ''}`
    }>
    <Stack style={{ height: 6 }}>
      <ProgressBar indeterminate={!total} progress={total ? Math.min(1, done / total) : undefined} aria-label="Progress of the check" />
    </Stack>
  </Notice>
);

export default CheckProgress;
