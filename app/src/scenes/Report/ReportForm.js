import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { suggestTitle } from '#rules/cases/content';
import { isLongAgo } from '#rules/drafts';
import Anchor from '../../components/form/Anchor';
import FormBody from '../../components/form/FormBody';
import ReportFields from '../../components/form/ReportFields';
import Screen from '../../components/Screen';
import { saveDraft, submitDraft, syncDrafts, useAttaching, useSaveProblem, useUnsynced } from '../../recoil/drafts';
import { now } from '../../services/session/clock';
import DeleteDraft from './DeleteDraft';
import DraftAttachments from './DraftAttachments';
import DraftNotices from './DraftNotices';
import FiledElsewhere from './FiledElsewhere';
import LongAgo from './LongAgo';
import ReportFooter from './ReportFooter';
import useProblems from './useProblems';

// The title follows the answers for as long as it is the one that was suggested.
const withSuggestion = (type, before, next) => {
  if (next.title !== before.title) return next;
  const wasSuggested = before.title == null || before.title === suggestTitle(type, before);
  return wasSuggested ? { ...next, title: suggestTitle(type, next) } : next;
};

const savedState = (draft, isKept, saveProblem, unsynced) => {
  if (saveProblem) return 'Not saved';
  if (!isKept) return 'Saves as you go';
  if (draft.clashes?.length) return 'Saved. Also edited on another device';
  if (unsynced === 'files') return 'Saved. Attachments still to upload';
  return unsynced ? 'Saved on this device' : 'Saved on this device and synced';
};

const ReportForm = ({ draft, type, isKept, refused }) => {
  const navigation = useNavigation();
  const { id, content } = draft;
  const { errors, remaining, wrong, found, general, report, dismiss } = useProblems(draft, type, refused);
  const saveProblem = useSaveProblem(id);
  const [submitting, setSubmitting] = useState(false);
  const attaching = useAttaching(id);
  const unsynced = useUnsynced(draft);
  const [doubting, setDoubting] = useState(false);
  const [deleting, setDeleting] = useState(false);
  // A change that arrives after Submit or Delete would bring the draft back.
  const ended = useRef(false);

  const change = (next) => ended.current || saveDraft(draft, { content: withSuggestion(type, content, next) });

  const leave = () => {
    ended.current = true;
    navigation.goBack();
  };

  const save = async () => {
    if (!(await saveDraft(draft))) return;
    syncDrafts({ pull: false });
    showMessage({ message: refused ? 'Changes saved. The report is not sent yet.' : 'Draft saved', type: 'success' });
    navigation.goBack();
  };

  const retrySave = () => {
    dismiss();
    saveDraft(draft);
  };

  const submit = async () => {
    if (ended.current) return;
    ended.current = true;
    Keyboard.dismiss();
    dismiss();
    setSubmitting(true);
    try {
      await submitDraft(draft, type);
      if (navigation.isFocused()) navigation.replace('Receipt', { id });
    } catch (problem) {
      ended.current = false;
      setSubmitting(false);
      report(problem);
    }
  };

  const isDoubtful = wrong === 0 && isLongAgo(content.occurredAt, now());

  const footer = draft.filedAs ? (
    <FiledElsewhere draft={draft} type={type} onDone={leave} />
  ) : (
    <ReportFooter
      {...{ remaining, wrong, saveProblem, submitting, attaching }}
      isMarked={Object.keys(errors).length > 0}
      refusal={general}
      onSave={save}
      onRetrySave={retrySave}
      onSubmit={isDoubtful ? () => setDoubting(true) : submit}
    />
  );
  // Shown disabled from the start, so that the header does not grow and shift the form at the first tap.
  const deletion = {
    icon: 'trash-can-outline',
    label: 'Delete draft',
    caption: 'Delete',
    disabled: !isKept || submitting,
    onPress: () => setDeleting(true),
  };

  return (
    <Screen title={type.name} subtitle={savedState(draft, isKept, saveProblem, unsynced)} actions={[!refused && deletion]} footer={footer}>
      <FormBody problems={found}>
        <DraftNotices draft={draft} type={type} refused={refused} clashError={errors.clashes} />
        <ReportFields type={type} content={content} hasExactTime={draft.fromEvent} onChange={change} errors={errors}>
          <Anchor path="media">
            <DraftAttachments draft={draft} error={Object.entries(errors).find(([path]) => path.startsWith('media'))?.[1]} />
          </Anchor>
        </ReportFields>
      </FormBody>
      {deleting && <DeleteDraft draft={draft} onDeleted={leave} onClose={() => setDeleting(false)} />}
      {doubting && <LongAgo content={content} onConfirm={submit} onClose={() => setDoubting(false)} />}
    </Screen>
  );
};

export default ReportForm;
