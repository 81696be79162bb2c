import { useMemo } from 'react';
import { isOverdue } from '#rules/cases/due';
import { MAX_PAGE } from '#rules/input';
import { Problem } from '#rules/problem';
import { fold } from '#rules/text';
import { toIso } from '#rules/time/clock';
import { actionsFor } from '#rules/workflows/actions';
import { api } from '../services/session/api';
import { forget, remember } from '../services/sync/cache';
import { activeAmong, changesQueued, withQueued } from '../services/cases/writes';
import { now } from '../services/session/clock';
import { refusedWrites } from '../services/sync/sendQueue';
import { onDelivered } from '../services/sync/outbox';
import { caseOf } from '../services/sync/rewrites';
import { useEntries } from './entries';
import { useSite, useTypeVersion, useWorkflowVersion } from './organization';
import { useQueued } from './outbox';
import { keepRow, listKey, RECENT, useServerData, useServerList, withCase } from './server';
import { useMember } from './session';
import { useKept, useSource } from './source';

export { addNote, assignCase, correctCase, submitReport, transitionCase } from '../services/cases/writes';

const NONE = [];
const WHOLE_LIST = listKey('/incidents');

// The server's answer to a write is the case as it now stands, so it shows without waiting for another load.
const keepCase = (incident, isNew) => {
  const key = `/incidents/${incident.id}`;
  if (!incident.version) return forget(key, withCase(incident.id));
  remember(key, withCase(incident.id), incident);
  return keepRow(WHOLE_LIST, RECENT, incident, (items) => (isNew && items.length < MAX_PAGE ? [incident, ...items] : items));
};

onDelivered((write, data) => data?.number && data.id === caseOf(write) && keepCase(data, write.kind === 'submit'));
refusedWrites.subscribe((write, { current }) => current?.number && current.id === caseOf(write) && keepCase(current));

// The server searches every answer. Offline, the title, location and number are all that a row has.
const matches = (row, { status, typeId, siteId, severity, assignee, overdue, q }, member) =>
  (!status || fold(row.status) === fold(status)) &&
  (!typeId || row.typeId === typeId) &&
  (!siteId || row.siteId === siteId) &&
  (!severity || row.severity === severity) &&
  (!assignee || row.assigneeId === member?.id) &&
  (String(overdue) !== 'true' || Boolean(row.overdue)) &&
  fold(q ?? '')
    .split(' ')
    .every((word) => fold(`#${row.number ?? ''} ${row.title} ${row.location}`).includes(word));

/** The incidents that match the filters, as a source for List: queued reports first. A row that `hasQueuedChanges` is shown through `useCase`. */
export const useIncidentList = (filters = {}) => {
  const member = useMember();
  const key = listKey('/incidents', filters);
  const source = useServerList('/incidents', { params: filters, keep: key === WHOLE_LIST ? RECENT : undefined });
  const whole = useKept(WHOLE_LIST)?.items ?? NONE;
  const queued = useQueued();
  const isFromKept = source.items.length === 0 && source.error?.code === 'offline';
  const asked = JSON.stringify(filters);

  const items = useMemo(() => {
    const wanted = JSON.parse(asked);
    const stored = isFromKept ? whole.filter((row) => matches(row, wanted, member)) : source.items;
    const rows = new Map(stored.map((row) => [row.id, row]));
    const reports = [];
    for (const write of queued) {
      const id = caseOf(write);
      if (write.kind === 'submit' && !rows.has(id) && matches(write.preview, wanted, member)) {
        reports.unshift(id);
        rows.set(id, write.preview);
      }
      const row = rows.get(id);
      if (!row) continue;
      const hasQueuedChanges = row.hasQueuedChanges || write.kind !== 'submit';
      rows.set(id, { ...row, hasQueuedChanges, pending: true, refused: Boolean(row.refused || write.problem) });
    }
    return [...reports, ...stored.map(({ id }) => id)].map((id) => rows.get(id));
  }, [source.items, isFromKept, whole, queued, asked, member]);

  return { ...source, items };
};

const loadCase = async (id) => {
  const incident = await api.get(`/incidents/${id}`);
  if (incident.draft) throw new Problem('not_found', 'This report is still a draft.');
  return incident;
};

/** A case with this member's queued writes applied: `{ caseContext, loading, error, refresh }`. `caseContext.base` is what the server last confirmed. */
export const useCase = (id) => {
  const member = useMember();
  const queued = useQueued({ subjectId: id });
  const report = queued.find((write) => write.kind === 'submit' && write.id === id);
  const source = useSource(report ? null : `/incidents/${id}`, () => loadCase(id), withCase(id));
  const kept = useKept(`/incidents/${id}`);
  const stored = report?.preview ?? source.data ?? kept;
  const type = useTypeVersion(stored?.typeId, stored?.typeVersion);
  const workflow = useWorkflowVersion(stored?.workflowId, stored?.workflowVersion);
  const members = useKept('/members') ?? NONE;

  const judged = useMemo(() => {
    if (!member || !stored || !type.data || !workflow.data) return undefined;
    const confirmed = {
      incident: stored,
      type: type.data,
      workflow: workflow.data,
      riskLevel: stored.riskLevel ?? null,
      riskAssessedAt: stored.riskAssessedAt,
    };
    const caseContext = withQueued({ ...confirmed, isActiveMember: activeAmong(members) }, member, queued);
    const own = queued.filter((write) => caseOf(write) === id);
    const sync = { pending: own.length > 0, refused: own.some(({ problem }) => problem) };
    const derived = {
      riskLevel: caseContext.riskLevel,
      overdue: isOverdue(caseContext.incident, toIso(now())),
      actions: actionsFor(caseContext, member),
    };
    const base = { version: report ? 1 : stored.version, follows: changesQueued(queued) };
    return { ...caseContext, base, incident: { ...caseContext.incident, ...derived, ...sync, draft: false } };
  }, [id, member, stored, type.data, workflow.data, members, queued, report]);

  const site = useSite(judged?.incident.siteId);
  const caseContext = useMemo(() => judged && { ...judged, site }, [judged, site]);
  const error = source.error ?? type.error ?? workflow.error;
  const refresh = () => Promise.all([source.refresh(), type.refresh(), workflow.refresh()]);
  return { caseContext, loading: !caseContext && !error, error, refresh };
};

export const useNotes = (id) => useEntries(`/incidents/${id}/notes`, id);

/** The draft or case that the server has under an id, or nothing without one. It is not kept. */
export const useServerReport = (id) => useServerData(id ? `/incidents/${id}` : null);
