import { randomUUID as newId } from 'node:crypto';
import { oneStepFrom } from '../scene.js';
import { EVERY_DIRECTOR, EVERY_MEMBER, ITS_DIRECTORS, ITS_MEMBERS } from './access.js';

const typeOf = (s) => ({
  name: s.typed(),
  defaultSeverity: 'high',
  workflowId: s.workflow.id,
  archived: false,
  fields: [
    { key: 'spill', label: 'Spill', kind: 'choice', options: ['Oil', 'Acid'], optionLabels: { Oil: 'Fuel' }, required: true, help: 'As labelled' },
    { key: 'litres', label: 'Litres', kind: 'number', min: 0, max: 500, showIf: { any: [{ fieldKey: 'spill', oneOf: ['Oil'] }] } },
    { key: 'more', label: 'More', kind: 'section', fields: [{ key: 'how', label: 'How', kind: 'text', maxLength: 80, multiline: true }] },
  ],
  automations: [
    { name: 'Acid', when: { fieldKey: 'spill', equals: 'Acid' }, severityAtLeast: 'high', assignTo: s.investigator.id, alertRoles: ['director'] },
  ],
});

const workflowOf = (s) => ({
  name: s.typed(),
  statuses: ['New', 'Done'],
  statusIds: { New: 'Open' },
  closedStatuses: ['Done'],
  dueHours: { New: 48 },
  transitions: [
    {
      from: 'New',
      to: 'Done',
      roles: ['director'],
      requiresFields: [],
      label: 'Finish',
      when: { not: { fieldKey: '$severity', equals: 'low' } },
      requires: ['note'],
      notBy: ['reporter'],
    },
  ],
});

const ofForm = (s) => ({ path: [s.form.id] });
const ofWorkflow = (s) => ({ path: [s.workflow.id] });

export default {
  'GET /sites': { who: EVERY_MEMBER },
  'POST /sites': { who: EVERY_DIRECTOR, request: (s) => ({ body: { id: newId(), name: s.typed(), timeZone: 'Asia/Tokyo' } }) },
  'PUT /sites/:id': {
    who: ITS_DIRECTORS,
    request: async (s) => ({ path: [(await s.make.site()).id], body: { name: s.typed(), timeZone: 'America/Lima' } }),
  },

  'GET /types': { who: EVERY_MEMBER },
  'POST /types': { who: { ...EVERY_DIRECTOR, outsider: 422 }, request: (s) => ({ body: { id: newId(), ...typeOf(s) } }) },
  'PUT /types/:id': {
    who: ITS_DIRECTORS,
    request: async (s) => ({ path: [(await s.make.type()).id], body: { ...typeOf(s), version: 1 } }),
    again: 409,
  },
  'GET /types/:id': { who: ITS_MEMBERS, request: (s) => ({ ...ofForm(s), query: { version: 1 } }) },
  'GET /types/:id/versions': { who: ITS_DIRECTORS, request: ofForm },
  'GET /types/:id/keys': { who: ITS_DIRECTORS, request: ofForm, whole: true },
  'GET /removed-questions': { who: EVERY_DIRECTOR, whole: true },

  'GET /workflows': { who: EVERY_MEMBER },
  'POST /workflows': { who: EVERY_DIRECTOR, request: (s) => ({ body: { id: newId(), ...workflowOf(s) } }) },
  'PUT /workflows/:id': {
    who: ITS_DIRECTORS,
    request: async (s) => ({ path: [(await s.make.workflow()).id], body: { ...workflowOf(s), version: 1 } }),
    again: 409,
  },
  'GET /workflows/:id': { who: ITS_MEMBERS, request: (s) => ({ ...ofWorkflow(s), query: { version: 1 } }) },
  'GET /workflows/:id/versions': { who: ITS_DIRECTORS, request: ofWorkflow },
  'GET /workflows/:id/moves': { who: ITS_DIRECTORS, request: ofWorkflow },
  'POST /workflows/:id/moves': {
    who: ITS_DIRECTORS,
    request: async (s) => {
      const workflow = await s.make.workflow();
      await s.make.incident({ typeId: (await s.make.type(workflow)).id });
      await s.director.put(`/workflows/${workflow.id}`, { ...workflow, ...oneStepFrom('New') });
      return { path: [workflow.id], body: { id: newId(), version: 2, statusMap: { Open: 'New' }, skipStranded: true } };
    },
  },
  'GET /statuses': { who: EVERY_MEMBER, whole: true },

  'GET /dashboard': { who: EVERY_MEMBER },
  'GET /dashboard/data': { who: EVERY_MEMBER, request: () => ({ query: { from: '2020-01-01', to: '2099-12-31' } }) },
  'PUT /dashboard': {
    who: { ...EVERY_DIRECTOR, outsider: 422 },
    request: async (s) => {
      const filter = { siteId: (await s.make.site()).id, typeId: s.form.id, severity: 'high' };
      return { body: { widgets: [{ kind: 'incidents_by_type', position: 0, filter }, { kind: 'high_risk_open_cases' }] } };
    },
  },
};
