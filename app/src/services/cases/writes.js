// The writes of a case. Each is judged by the server's own rules before it is queued, and the same rules show it as done meanwhile.
import { assignmentInput, decideAssignment } from '#rules/cases/assign';
import { checkReport } from '#rules/cases/content';
import { correctionInput, decideCorrection } from '#rules/cases/correct';
import { noteInput } from '#rules/cases/notes';
import { decideSubmit } from '#rules/cases/submit';
import { decideTransition, transitionInput } from '#rules/cases/transition';
import { parse } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { riskAfter } from '#rules/risk/risk';
import { toIso } from '#rules/time/clock';
import { cacheState } from '../sync/cache';
import { now } from '../session/clock';
import { newId } from '../device/ids';
import { queueAndWait } from '../sync/outbox';
import { outboxState } from '../sync/savedWrites';
import { sessionState } from '../session/session';
import { describeCorrection, describeReport, describeTransition, nameOfCase, nameOfMember, zoneOfSite } from '../sync/wording';

const DECISIONS = { transition: decideTransition, assignment: decideAssignment, correction: decideCorrection };

export const activeAmong = (members) => (id) => members.some((member) => member.id === id && member.active);

/** The ids of the queued writes that change a case's fields. */
export const changesQueued = (writes) => writes.filter(({ kind }) => kind === 'submit' || kind in DECISIONS).map(({ id }) => id);

/** A case context with a member's queued writes applied. One that no longer fits is left out: the server has it already, or will refuse it. */
export const withQueued = (stored, member, writes) =>
  writes.reduce((caseContext, { kind, path, body, stamp, preview, problem }) => {
    if (problem || !path.startsWith(`/incidents/${caseContext.incident.id}/`)) return caseContext;
    if (path.endsWith('/risk')) return { ...caseContext, ...riskAfter(caseContext, preview) };
    try {
      return kind in DECISIONS ? { ...caseContext, incident: DECISIONS[kind](caseContext, member, body, stamp.madeAt).incident } : caseContext;
    } catch (error) {
      if (error instanceof Problem) return caseContext;
      throw error;
    }
  }, stored);

/** Files a report. One that the server refuses stays queued, to be edited and submitted again under the same id. */
export const submitReport = async (id, report, type) => {
  const time = toIso(now());
  const { content, fields } = checkReport(report, { type, now: time });
  if (Object.keys(fields).length > 0) throw invalid(fields);
  const settings = cacheState.get();
  const workflows = settings.get('/workflows') ?? [];
  const { workflowId } = settings.get('/types')?.find((present) => present.id === type.id) ?? type;
  const workflow = workflows.find((candidate) => candidate.id === workflowId) ?? { statuses: ['Submitted'], transitions: [] };
  const caseContext = { type, workflow, isActiveMember: activeAmong(settings.get('/members') ?? []) };
  const { incident: preview } = decideSubmit(caseContext, sessionState.get().member, { id, content }, time);
  const write = { id, kind: 'submit', subjectIds: [id], path: `/incidents/${id}/submit`, body: content, preview, zone: zoneOfSite(content.siteId) };
  const words = { summary: `Report: ${content.title}`, text: describeReport(content, type) };
  return queueAndWait({ ...write, ...words, urgent: preview.severity === 'critical' }, { keep: true });
};

const queueOnCase = ({ incident }, kind, body, details) =>
  queueAndWait({
    id: body.id,
    kind,
    subjectIds: [incident.id],
    path: `/incidents/${incident.id}/${kind}s`,
    body,
    zone: zoneOfSite(incident.siteId),
    ...details,
  });

const change = (caseContext, kind, body, describe) => {
  const { alerts } = DECISIONS[kind](caseContext, sessionState.get().member, body, toIso(now()));
  return queueOnCase(caseContext, kind, body, {
    ...describe(nameOfCase(caseContext.incident)),
    urgent: alerts.some(({ cause }) => cause === 'critical'),
  });
};

export const transitionCase = async (caseContext, request) => {
  const body = parse(transitionInput, { ...request, id: newId(), from: caseContext.incident.status });
  return change(caseContext, 'transition', body, (name) => ({ summary: `Move ${name} to ${body.to}`, text: describeTransition(caseContext, body) }));
};

export const assignCase = async (caseContext, assigneeId) =>
  change(caseContext, 'assignment', parse(assignmentInput, { id: newId(), assigneeId, from: caseContext.incident.assigneeId }), (name) => {
    const summary = assigneeId ? `Assign ${name} to ${nameOfMember(assigneeId)}` : `Unassign ${name}`;
    return { summary, text: summary };
  });

/** Corrects the case as `caseContext` shows it: from the server's version in it, after this member's own queued changes. */
export const correctCase = async (caseContext, { changes, rows, reason }) => {
  const queued = changesQueued(outboxState.get().filter(({ subjectIds }) => subjectIds.includes(caseContext.incident.id)));
  const follows = [...new Set([...caseContext.base.follows, ...queued])];
  const body = parse(correctionInput, { id: newId(), baseVersion: caseContext.base.version, follows, changes, rows, reason });
  return change(caseContext, 'correction', body, (name) => ({ summary: `Correction to ${name}`, text: describeCorrection(caseContext, body) }));
};

export const addNote = async (caseContext, note) => {
  const body = parse(noteInput, { ...note, id: newId() });
  const preview = { amendsId: null, ...body, incidentId: caseContext.incident.id, authorId: sessionState.get().member.id, createdAt: toIso(now()) };
  return queueOnCase(caseContext, 'note', body, { summary: `Note on ${nameOfCase(caseContext.incident)}`, text: body.text, preview });
};
