import { useEffect, useRef, useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import { correctionFor, editableOf, editedPaths } from '#rules/cases/changes';
import { decideCorrection } from '#rules/cases/correct';
import { countOf } from '#rules/text';
import { toIso } from '#rules/time/clock';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import FormBody from '../../components/form/FormBody';
import ReportFields from '../../components/form/ReportFields';
import LoadState from '../../components/LoadState';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useCase } from '../../recoil/incidents';
import { useMember } from '../../recoil/session';
import { useUnsent } from '../../recoil/unsent';
import { now } from '../../services/session/clock';
import ReviewSheet from './ReviewSheet';

const TITLE = 'Correction';

// `base` is the case as it stood when the editing began. Only what differs from it is sent, so a colleague's other changes survive.
const CorrectionForm = ({ navigation, caseContext, unsent, setUnsent }) => {
  const { incident, type } = caseContext;
  const member = useMember();
  const [refusal, setRefusal] = useState(null);
  const [errors, setErrors] = useState(undefined);
  const [sheet, setSheet] = useState(null);
  const isEdited = (kept) => editedPaths(type, kept.base, kept.content).length > 0;
  const fresh = () => ({ base: incident, content: editableOf(incident) });
  const [spent] = useState(unsent && !isEdited(unsent) ? unsent : null);
  const correction = unsent && unsent !== spent ? unsent : fresh();
  const count = editedPaths(type, correction.base, correction.content).length;
  const saved = useRef(false);

  useEffect(() => {
    const remind = () =>
      saved.current || showMessage({ message: 'Your correction is kept on this device, but not saved to the case.', type: 'info' });
    return count > 0 ? navigation.addListener('beforeRemove', remind) : undefined;
  }, [navigation, count]);

  const problemOn = (version, content) => {
    const request = { ...correctionFor(type, { base: correction.base, content }, version), baseVersion: version.version };
    try {
      decideCorrection({ ...caseContext, incident: version }, member, request, toIso(now()));
      return null;
    } catch (problem) {
      return problem;
    }
  };
  // The form's rows are numbered as the case's were when the editing began, so that version says which row is wrong.
  const problemWith = (content) => {
    const problem = problemOn(incident, content);
    return problem?.fields ? (problemOn(correction.base, content) ?? problem) : problem;
  };
  const review = () => {
    const problem = problemWith(correction.content);
    setRefusal(problem);
    setErrors(problem?.fields);
    if (!problem) setSheet('review');
  };
  const edit = (content) => {
    setUnsent({ ...correction, content });
    if (!refusal) return;
    const problem = problemWith(content);
    setErrors(problem?.fields);
    if (!problem || problem.fields?.changes) setRefusal(null);
  };
  const finish = ({ sent }) => {
    saved.current = true;
    setUnsent(null);
    showMessage({ message: sent ? 'Correction saved.' : 'Correction saved on this device. It is pending sync.', type: 'success' });
    navigation.popTo('Case', { id: incident.id });
  };
  const undo = () => {
    setUnsent(null);
    setRefusal(null);
    setErrors(undefined);
  };

  const footer = (
    <Stack>
      {refusal && (
        <Notice tone="danger" message={refusal.fields && !refusal.fields.changes ? 'Some entries need your attention.' : refusal.message} />
      )}
      <Button label={count > 0 ? `Review ${countOf(count, 'change')}` : 'No changes yet'} disabled={count === 0} onPress={review} />
    </Stack>
  );
  const undoAction = count > 0 && { icon: 'undo-variant', label: 'Undo changes', caption: 'Undo', onPress: () => setSheet('undo') };
  return (
    <Screen title={TITLE} subtitle={incident.title} actions={[undoAction]} footer={footer}>
      <FormBody problems={refusal?.fields}>
        <Text tone="muted">Change what is wrong. What was first reported stays on the record, with your name and reason.</Text>
        <ReportFields
          type={type}
          content={correction.content}
          reportedSeverity={incident.reportedSeverity}
          hasExactTime={Boolean(incident.sourceEventId)}
          errors={errors}
          onChange={edit}
        />
      </FormBody>
      {sheet === 'undo' && (
        <ConfirmSheet
          danger
          title="Undo your changes?"
          message="They have not been saved to the case, and the report stays as it is."
          submitLabel="Undo my changes"
          onConfirm={undo}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'review' && (
        <ReviewSheet
          caseContext={caseContext}
          correction={correction}
          onReason={(reason) => setUnsent({ ...correction, reason })}
          onSaved={finish}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

const CorrectionScreen = ({ navigation, route: { params } }) => {
  const source = useCase(params.id);
  const [unsent, setUnsent] = useUnsent(`correction/${params.id}`);
  if (source.caseContext?.site && unsent !== undefined)
    return <CorrectionForm navigation={navigation} caseContext={source.caseContext} unsent={unsent} setUnsent={setUnsent} />;
  return (
    <Screen title={TITLE}>
      <LoadState source={source} />
    </Screen>
  );
};

export default CorrectionScreen;
