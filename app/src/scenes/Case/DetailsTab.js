import { useNavigation } from '@react-navigation/native';
import { permissionsFor } from '#rules/access/cases';
import Button from '../../components/Button';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import ScrollBody from '../../components/ScrollBody';
import { useQueued } from '../../recoil/outbox';
import { useMember } from '../../recoil/session';
import CaseAlerts from '../Alerts/CaseAlerts';
import ReportDetails from './ReportDetails';

const SyncNotice = ({ incident }) => {
  const navigation = useNavigation();
  const queued = useQueued({ subjectId: incident.id });
  const refused = queued.find(({ problem }) => problem);
  if (refused) {
    const action =
      refused.kind === 'submit'
        ? { label: 'Edit the report', onPress: () => navigation.navigate('Report', { id: incident.id }) }
        : { label: 'Open Sync', onPress: () => navigation.navigate('Sync') };
    return <Notice tone="danger" title={`Not sent: ${refused.summary}`} message={refused.problem.message} action={action} />;
  }
  if (queued.some(({ urgent }) => urgent)) {
    return <Notice tone="danger" title="Directors have not been alerted yet" message="This is still on this device. Call or radio them now." />;
  }
  if (incident.number) return null;
  return <Notice tone="warning" icon="cloud-upload-outline" message="Saved on this device. It gets its number once it reaches the server." />;
};

const DetailsTab = ({ source }) => {
  const navigation = useNavigation();
  const member = useMember();
  const { caseContext, error, refresh } = source;
  const { incident } = caseContext;
  return (
    <ScrollBody onRefresh={refresh}>
      <SyncNotice incident={incident} />
      {Boolean(error && incident.number) && <LoadState source={source} compact />}
      <CaseAlerts caseContext={caseContext} />
      <ReportDetails caseContext={caseContext} />
      {permissionsFor(caseContext, member).correct && (
        <Button
          kind="secondary"
          icon="pencil-outline"
          label="Correct this report"
          onPress={() => navigation.navigate('Correction', { id: incident.id })}
        />
      )}
    </ScrollBody>
  );
};

export default DetailsTab;
