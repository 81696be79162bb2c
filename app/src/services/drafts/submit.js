// The ways in which a draft reaches the record: as a report, or as an addendum to the case that another device made of it.
import { addendumInput } from '#rules/cases/addendum';
import { firingAutomations, isLessSevere } from '#rules/cases/automations';
import { checkReport } from '#rules/cases/content';
import { asShown } from '#rules/drafts';
import { isSame } from '#rules/forms/values';
import { parse } from '#rules/input';
import { invalid } from '#rules/problem';
import { toIso } from '#rules/time/clock';
import { submitReport } from '../cases/writes';
import { now } from '../session/clock';
import { newId } from '../device/ids';
import { addUploads, filesHere, JOINS } from '../media/savedUploads';
import { queueWrite } from '../sync/outbox';
import { outboxState } from '../sync/savedWrites';
import { currentAccount, requireAccount } from '../session/session';
import { describeReport, nameOfCase, zoneOfSite } from '../sync/wording';
import { closeDraft, latest } from './actions';
import { noteHabits } from './habits';
import { amendDraft, findDraft, isAttaching, putDraft } from './savedDrafts';
import { typeOf } from './sync';

/** As `checkReport`, now. Submitting would drop what another device typed, so an open clash is a problem too. */
export const checkDraft = ({ content, clashes }, type) => {
  const checked = checkReport(content, { type, now: toIso(now()) });
  return clashes?.length ? { ...checked, fields: { clashes: 'Edited on two devices. Choose which to keep.', ...checked.fields } } : checked;
};

/** The severity that a draft would be filed with, once its type's automations have run. */
export const severityOf = ({ content }, type) => {
  const severity = content.severity ?? type.defaultSeverity;
  const firing = firingAutomations(type, { ...content, severity, reportedSeverity: severity });
  return firing.reduce((gravest, { severityAtLeast }) => (isLessSevere(gravest, severityAtLeast) ? severityAtLeast : gravest), severity);
};

const isRefusedAs = (id, content) => outboxState.get().some((write) => write.id === id && write.problem && isSame(write.body, content));

// Files that are on other devices are announced too. Each of those uploads its own once it learns of the case.
const announceFiles = async (account, id, media) => {
  const here = await filesHere(account.storage, media);
  requireAccount(account);
  await addUploads(id, here, JOINS.announced);
  requireAccount(account);
  return here;
};

const assertAttached = (id) => {
  if (isAttaching(id)) throw invalid({ media: 'Attachments are still being saved. Try again in a moment.' });
};

/**
 * Turns a draft into a queued report, or throws the Problem with it. The draft ends only after the report is in the outbox, so a kill
 * at any point leaves at least one of them; they share an id, so it can never leave two reports.
 */
export const submitDraft = async (shown, type) => {
  const account = requireAccount();
  const draft = latest(shown);
  assertAttached(draft.id);
  const { content, fields } = checkDraft(draft, type);
  if (Object.keys(fields).length > 0) throw invalid(fields);
  try {
    await putDraft(draft.id, { editedAt: toIso(now()), ...draft, handingOver: true });
    await announceFiles(account, draft.id, content.media);
    await submitReport(draft.id, content, type);
  } catch (problem) {
    // A report that the server refused is safe in the outbox.
    const isInOutbox = isRefusedAs(draft.id, content);
    if (account === currentAccount()) await (isInOutbox ? closeDraft(draft) : amendDraft(draft.id, { handingOver: undefined }));
    throw problem;
  }
  if (account === currentAccount()) await closeDraft(draft);
  await noteHabits(account.storage, content).catch(() => {});
};

/** Sends a refused report again, with what its author has changed and saved since. */
export const resendReport = async (id) => submitDraft(findDraft(id), await typeOf(findDraft(id).content));

/** Adds a draft to the case that was submitted without its last changes: its words as a note, its files, and a graver severity. */
export const addDraftToCase = async (shown, type, { incident }) => {
  const account = requireAccount();
  const draft = latest(shown);
  assertAttached(draft.id);
  const text = `My draft had changes that were not in the report as submitted.\n\n${describeReport(asShown(draft.content, type), type)}`;
  const severity = severityOf(draft, type);
  const media = await announceFiles(account, draft.id, draft.content.media);
  // Under the draft's id it holds back the uploads until they are announced, as a report does.
  await queueWrite({
    id: draft.id,
    kind: 'addendum',
    subjectIds: [draft.id],
    path: `/incidents/${draft.id}/addenda`,
    zone: zoneOfSite(incident.siteId),
    summary: `Addition to ${nameOfCase(incident)}`,
    text,
    urgent: severity === 'critical' && incident.severity !== 'critical',
    body: parse(addendumInput, { id: newId(), text, severity, media }),
  });
  await closeDraft(draft);
};
