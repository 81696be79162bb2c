import { useState } from 'react';
import { permissionsFor } from '#rules/access/cases';
import { decideAssignment } from '#rules/cases/assign';
import { changesBetween, correctionFor, editableOf } from '#rules/cases/changes';
import { formContext } from '#rules/cases/form';
import { decideTransition } from '#rules/cases/transition';
import { labelled } from '#rules/history/entries';
import { invalid } from '#rules/problem';
import { listOf } from '#rules/text';
import { toIso } from '#rules/time/clock';
import Button from '../../components/Button';
import AnswerFields from '../../components/form/AnswerFields';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import TextField from '../../components/TextField';
import { assignCase, transitionCase } from '../../recoil/incidents';
import { useMemberName } from '../../recoil/organization';
import { useMember } from '../../recoil/session';
import { now } from '../../services/session/clock';
import { newId } from '../../services/device/ids';
import useForm from '../../utils/useForm';
import AssigneeField from './AssigneeField';
import useEntryWords from './useEntryWords';
import OvertakenSheet from './OvertakenSheet';

const needsSentence = ({ to, needs }, wordsFor) => {
  const questions = needs.fields.map((key) => `“${wordsFor(`answers.${key}`).label}”`);
  const missing = [
    needs.risk && 'a risk assessment',
    needs.assignee && 'an assignee',
    questions.length > 0 && `${questions.length > 1 ? 'answers' : 'an answer'} to ${listOf(questions)}`,
    needs.note && 'a note',
  ].filter(Boolean);
  return missing.length > 0 && `Moving to ${to} needs ${listOf(missing)}.`;
};

// The whole step is tried on this device first, so that a case is never assigned for a move that is then refused.
// The move needs only some assignee, so one that the case has got meanwhile stays.
const takeStep = async (caseContext, member, { assigneeId, ...step }) => {
  if (!assigneeId || caseContext.incident.assigneeId) return transitionCase(caseContext, step);
  const assigned = { ...caseContext, incident: decideAssignment(caseContext, member, { assigneeId }).incident };
  decideTransition(assigned, member, { ...step, from: caseContext.incident.status }, toIso(now()));
  await assignCase(caseContext, assigneeId);
  return transitionCase(assigned, step);
};

/** Confirms a move through the workflow, and asks in the same step for whatever it still needs. */
const ActionSheet = ({ caseContext, action, onAssessRisk, onClose }) => {
  const { incident, type } = caseContext;
  const { to, label, needs } = action;
  const member = useMember();
  const nameOf = useMemberName();
  const wordsFor = useEntryWords(caseContext);
  const [opened] = useState(incident);
  const [problems, setProblems] = useState({});
  const newAnswers = (answers) => changesBetween(type, opened, { answers }).answers;
  // Only the rows that changed are sent, so that a colleague's correction of another row stands.
  const changesOf = (answers) => {
    const { changes, rows } = correctionFor(type, { base: opened, content: { ...editableOf(opened), answers } }, opened, newId());
    return { answers: changes.answers, rows };
  };
  const submit = async ({ answers, note, assignee }) => {
    const step = { to, label, ...changesOf(answers), note, assigneeId: assignee };
    try {
      return await takeStep(caseContext, member, step);
    } catch (problem) {
      const entries = Object.entries(problem.fields ?? {});
      const isAnswer = ([path]) => path.startsWith('answers.');
      setProblems(Object.fromEntries(entries.filter(isAnswer)));
      if (!problem.fields) throw problem;
      throw invalid(Object.fromEntries(entries.filter((entry) => !isAnswer(entry))));
    }
  };
  const form = useForm({ initial: { answers: editableOf(opened).answers }, onSubmit: submit });
  const [asked, setAsked] = useState(needs.fields);
  const unasked = Object.keys(problems)
    .map((path) => path.split('.')[1])
    .filter((key) => !asked.includes(key));
  if (unasked.length > 0) setAsked([...asked, ...unasked]);

  if (incident.status !== opened.status && !form.busy) {
    const answers = Object.entries(newAnswers(form.values.answers) ?? {}).map(([key, value]) => wordsFor(`answers.${key}`, value));
    const typed = [...answers.map((words) => labelled(words.label, words.text)), form.values.note?.trim()].filter(Boolean).join('\n');
    return <OvertakenSheet caseContext={caseContext} action={action} typed={typed} onClose={onClose} />;
  }

  const may = permissionsFor(caseContext, member);
  const sentence = needsSentence(action, wordsFor);
  const needsColleague = (needs.risk && !may.assessRisk) || (needs.assignee && !may.assign);
  if (needs.risk || needsColleague) {
    const footer = needsColleague ? <Button label="OK" onPress={onClose} /> : <Button label="Assess the risk" onPress={onAssessRisk} />;
    return (
      <Sheet title={label} onClose={onClose} footer={footer}>
        <Notice message={needsColleague ? `${sentence} Ask an investigator or a director.` : sentence} />
      </Sheet>
    );
  }

  const answers = form.field('answers');
  const isTaken = Boolean(incident.assigneeId) && incident.assigneeId !== form.values.assignee;
  return (
    <FormSheet
      title={label}
      message={sentence || `This moves the case from ${opened.status} to ${to}.`}
      form={form}
      submitLabel={`Move to ${to}`}
      onClose={onClose}>
      {needs.assignee && isTaken && <Notice tone="warning" message={`The case is now assigned to ${nameOf(incident.assigneeId)}, who keeps it.`} />}
      {needs.assignee && !isTaken && <AssigneeField required {...form.field('assignee')} />}
      {asked.length > 0 && (
        <AnswerFields
          fields={type.fields}
          only={asked}
          answers={answers.value}
          errors={problems}
          context={formContext(opened)}
          onChange={(next) => {
            setProblems({});
            answers.onChange(next);
          }}
        />
      )}
      <TextField label="Note" required={needs.note} placeholder={needs.note ? undefined : 'Optional'} multiline {...form.field('note')} />
    </FormSheet>
  );
};

export default ActionSheet;
