import { randomUUID } from 'node:crypto';
import { addingProblem, canRead, wasAssigned } from '#rules/access/cases';
import { addendumInput, decideAddendum, inNotes } from '#rules/cases/addendum';
import { assignmentInput, decideAssignment } from '#rules/cases/assign';
import { draftInput } from '#rules/cases/content';
import { correctionInput, decideCorrection } from '#rules/cases/correct';
import { isOverdue } from '#rules/cases/due';
import { noteInput } from '#rules/cases/notes';
import { decideSubmit } from '#rules/cases/submit';
import { decideTransition, transitionInput } from '#rules/cases/transition';
import { isSame } from '#rules/forms/values';
import { parse } from '#rules/input';
import { invalid, Problem } from '#rules/problem';
import { stepsFor } from '#rules/workflows/actions';
import { draftRoutes } from './drafts';
import { found } from './found';
import { mediaRoutes, newMedia } from './media';
import { versionIn } from './settings';

export const caseRoutes = (db) => {
  const writes = new Map();
  const isActiveMember = (id) => db.members.some((member) => member.id === id && member.active);
  const incidentFor = ({ id, actor }, may = canRead) => found(db.incidents.has(id) && may(db.incidents.get(id), actor) && db.incidents.get(id));
  const knownIncident = (request) => incidentFor(request, (incident, actor) => canRead(incident, actor) || wasAssigned(incident, actor));
  const incidentToAddTo = (request) => {
    const { id, actor, body, device, now } = request;
    const steps = db.audit.filter(({ incidentId, after }) => incidentId === id && after?.assigneeId !== undefined);
    const assignments = steps.map(({ after, at }) => ({ assigneeId: after.assigneeId, at }));
    const problem = addingProblem(knownIncident(request), actor, assignments, { madeAt: device?.madeAt, startedAt: body.startedAt, now });
    if (problem) throw problem;
    return db.incidents.get(id);
  };
  const draftFor = ({ id, actor }) => (db.drafts.get(id)?.reporterId === actor.id ? db.drafts.get(id) : undefined);
  const of = (rows, request) => incidentFor(request) && rows.filter(({ incidentId }) => incidentId === request.id);

  const contextOf = (incident) => ({
    incident,
    type: versionIn(db.types, incident.typeId, incident.typeVersion),
    workflow: versionIn(db.workflows, incident.workflowId, incident.workflowVersion),
    riskLevel: null,
    isActiveMember,
  });

  const view = ({ id, actor, now }) => {
    const incident = db.incidents.get(id);
    if (!canRead(incident, actor)) return { id, number: incident.number };
    return { ...incident, draft: false, riskLevel: null, overdue: isOverdue(incident, now), ...stepsFor(contextOf(incident), actor) };
  };

  const once = (writeId, { actor, path, body }, write) => {
    const content = [actor.id, path, body];
    if (!writes.has(writeId)) write();
    else if (!isSame(writes.get(writeId), content)) throw new Problem('conflict', 'This id was already used for something else.');
    writes.set(writeId, content);
  };

  const store = ({ incident, steps, alerts }, { actor, device, now }) => {
    db.incidents.set(incident.id, { ...incident, number: incident.number ?? ++db.counter });
    db.audit.push(...steps.map((step) => ({ ...step, entity: 'incident', incidentId: incident.id, actorId: actor.id, device, at: now })));
    db.alerts.push(...alerts.map((alert) => ({ ...alert, incidentId: incident.id })));
  };

  const addNote = ({ id: incidentId, actor, now }, { id, text, amendsId = null }) =>
    db.notes.push({ id, incidentId, authorId: actor.id, text, amendsId, createdAt: now });

  const announce = (request, list) => {
    const missing = list.filter((item) => !db.media.some(({ id }) => id === item.id));
    db.media.push(...missing.map((item) => newMedia(request, item)));
  };

  const work = (input, decide) => (request) => {
    const body = parse(input, { id: randomUUID(), ...request.body });
    once(body.id, request, () => {
      try {
        store(decide(contextOf(knownIncident(request)), request.actor, body, request.now), request);
      } catch (problem) {
        throw Object.assign(problem, problem.current && { current: view(request) });
      }
      if (body.note) addNote(request, { id: randomUUID(), text: body.note });
    });
    return view(request);
  };

  return {
    ...draftRoutes(db, { incidentFor, draftFor }),
    'POST /incidents/:id/submit': (request) => {
      const { id, actor, body, device, now } = request;
      once(id, request, () => {
        const draft = draftFor(request);
        const content = parse(draftInput, Object.keys(body).length > 0 ? body : found(draft));
        if (content.siteId && !db.sites.some((site) => site.id === content.siteId))
          throw invalid({ siteId: "Choose one of your organization's sites." });
        const workflow = versionIn(db.workflows, versionIn(db.types, content.typeId).workflowId);
        const caseContext = { type: versionIn(db.types, content.typeId, content.typeVersion), workflow, isActiveMember };
        const filing = { id, content, createdAt: draft?.createdAt, filedAt: device?.madeAt };
        store(decideSubmit(caseContext, actor, filing, now), request);
        const removed = [...(content.removedMedia ?? []), ...(draft?.removedMedia ?? [])];
        const uploaded = db.draftMedia.filter(({ incidentId }) => incidentId === id);
        db.media.push(...uploaded.filter((item) => !removed.includes(item.id)).map((item) => ({ ...item, draft: false })));
        db.draftMedia = db.draftMedia.filter((item) => !uploaded.includes(item));
        announce(
          request,
          content.media.filter((item) => !removed.includes(item.id))
        );
        db.drafts.delete(id);
      });
      return view(request);
    },
    'POST /incidents/:id/addenda': (request) => {
      const body = parse(addendumInput, { id: randomUUID(), ...request.body });
      once(body.id, request, () => {
        store(decideAddendum(contextOf(incidentToAddTo(request)), request.actor, body), request);
        for (const text of inNotes(body.text)) addNote(request, { id: randomUUID(), text });
        announce(request, body.media);
      });
      return view(request);
    },
    // One page, with no filter applied.
    'GET /incidents': ({ actor, now }) => {
      const readable = [...db.incidents.values()].filter((incident) => canRead(incident, actor));
      return readable.reverse().map(({ id }) => view({ id, actor, now }));
    },
    'GET /incidents/:id': (request) => draftFor(request) ?? (incidentFor(request) && view(request)),
    'POST /incidents/:id/transitions': work(transitionInput, decideTransition),
    'POST /incidents/:id/assignments': work(assignmentInput, decideAssignment),
    'POST /incidents/:id/corrections': work(correctionInput, decideCorrection),
    'GET /incidents/:id/audit': (request) => of(db.audit, request),
    'GET /incidents/:id/notes': (request) => of(db.notes, request),
    'POST /incidents/:id/notes': (request) => {
      const note = parse(noteInput, { id: randomUUID(), ...request.body });
      once(note.id, request, () => incidentToAddTo(request) && addNote(request, note));
      return db.notes.find(({ id }) => id === note.id);
    },
    ...mediaRoutes(db, { knownIncident, incidentToAddTo, draftFor, of }),
  };
};
