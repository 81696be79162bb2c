import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import { suggestTitle } from '#rules/cases/content';
import Anchor from '../../components/form/Anchor';
import FormBody from '../../components/form/FormBody';
import ReportFields from '../../components/form/ReportFields';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import { isAhead, saveDraft, submitDraft, useSaveProblem } from '../../recoil/drafts';
import AttachmentsField from '../Media/AttachmentsField';
import Clashes from './Clashes';
import DeleteDraft from './DeleteDraft';
import FiledElsewhere from './FiledElsewhere';
import ReportFooter from './ReportFooter';
import useProblems from './useProblems';

// The title follows the answers for as long as it is the one that was suggested.
const withSuggestion = (type, before, next) =>
  next.title === before.title && (before.title ?? suggestTitle(type, before)) === suggestTitle(type, before)
    ? { ...next, title: suggestTitle(type, next) }
    : next;

const savedState = (draft, isKept, saveProblem) => {
  if (saveProblem) return 'Not saved';
  if (!isKept) return 'Saves as you go';
  if (draft.clashes?.length) return 'Saved. Also edited on another device';
  return isAhead(draft) ? 'Saved on this device' : 'Saved on this device and synced';
};

const ReportForm = ({ draft, type, isKept, refused }) => {
  const navigation = useNavigation();
  const { id, content } = draft;
  const { errors, remaining, found, general, report, dismiss } = useProblems(draft, type, refused);
  const saveProblem = useSaveProblem(id);
  const [submitting, setSubmitting] = useState(false);
  const [attaching, setAttaching] = useState(false);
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

  const footer = draft.filedAs ? (
    <FiledElsewhere draft={draft} type={type} onDone={leave} />
  ) : (
    <ReportFooter
      {...{ remaining, saveProblem, submitting, attaching }}
      wrong={Object.keys(errors).length}
      refusal={general}
      onSave={save}
      onRetrySave={retrySave}
      onSubmit={submit}
    />
  );
  // It is there from the start, so that the header does not move the form at the first tap.
  const deletion = {
    icon: 'trash-can-outline',
    label: 'Delete draft',
    caption: 'Delete',
    disabled: !isKept || submitting,
    onPress: () => setDeleting(true),
  };

  return (
    <Screen title={type.name} subtitle={savedState(draft, isKept, saveProblem)} actions={[!refused && deletion]} footer={footer}>
      <FormBody problems={found}>
        {Boolean(refused) && <Notice tone="warning" title="Not sent" message="The server refused this report. Put it right, then submit it again." />}
        {draft.clashes?.length > 0 && (
          <Anchor path="clashes">
            <Clashes draft={draft} type={type} error={errors.clashes} />
          </Anchor>
        )}
        <ReportFields type={type} content={content} onChange={change} errors={errors}>
          <Anchor path="media">
            <AttachmentsField
              incidentId={id}
              value={content.media}
              onChange={(media) => change({ ...content, media })}
              onBusy={setAttaching}
              error={Object.entries(errors).find(([path]) => path.startsWith('media'))?.[1]}
            />
          </Anchor>
        </ReportFields>
      </FormBody>
      {deleting && <DeleteDraft draft={draft} onDeleted={leave} onClose={() => setDeleting(false)} />}
    </Screen>
  );
};

export default ReportForm;
