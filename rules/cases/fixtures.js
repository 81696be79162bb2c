// Members, a type and a workflow that the tests of the case rules share.
import { typeInput } from '../forms/definition.js';
import { ask, is, need } from '../starters/parts.js';
import { workflowInput } from '../workflows/definition.js';
import { decideSubmit } from './submit.js';

export const uuid = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const NOW = '2027-01-06T09:00:00.000Z';
export const LATER = '2027-01-06T15:00:00.000Z';

const member = (number, role) => ({ id: uuid(number), role, orgId: uuid(100) });
export const reporter = member(1, 'officer');
export const colleague = member(2, 'officer');
export const investigator = member(3, 'investigator');
export const director = member(4, 'director');
export const leaver = member(5, 'investigator');
export const outsider = { ...member(6, 'director'), orgId: uuid(101) };

export const FIELDS = [
  need('injury', 'Injury?', 'yesno'),
  need('treated', 'Treated?', 'yesno', { showIf: is('injury') }),
  need('hospital', 'Hospital', 'text', { showIf: is('treated') }),
  ask('cause', 'Root cause', 'text'),
  ask('loss', 'Loss', 'number'),
];

export const INJURED = { injury: true, treated: true, hospital: 'St Mary' };

/** A form with a repeat, and three rows for it. */
export const CASUALTIES = [
  need('injured', 'Injured person', 'repeat', { required: false, fields: [need('name', 'Name', 'text'), ask('care', 'Care', 'text')] }),
];
export const [ANA, BO, CY] = [{ name: 'Ana', care: 'None' }, { name: 'Bo', care: 'None' }, { name: 'Cy' }];

export const step = (from, to, more) => ({ from, to, roles: ['investigator', 'director'], ...more });

export const typeWith = (more) => ({
  ...typeInput.parse({ name: 'Injury', workflowId: uuid(20), fields: FIELDS, ...more }),
  id: uuid(10),
  version: 1,
});

export const workflowWith = (more) => ({
  ...workflowInput.parse({
    statuses: ['Open', 'Working', 'Closed'],
    transitions: [step('Open', 'Working'), step('Open', 'Closed'), step('Working', 'Closed'), step('Closed', 'Open')],
    ...more,
  }),
  id: uuid(20),
  version: 1,
});

export const reportWith = (more) => ({
  typeId: uuid(10),
  siteId: uuid(30),
  title: 'Fall on the stairs',
  location: 'Gate 3',
  occurredAt: '2027-01-06T08:50:00.000Z',
  answers: { injury: false },
  ...more,
});

/** The context of a case that the reporter has just submitted, with the decision that made it. */
export const filed = ({ type, workflow, content, by = reporter, ...request } = {}) => {
  const caseContext = { type: typeWith(type), workflow: workflowWith(workflow), riskLevel: null, isActiveMember: (id) => id !== leaver.id };
  const decision = decideSubmit(caseContext, by, { id: uuid(40), content: reportWith(content), ...request }, NOW);
  return { ...caseContext, ...decision };
};

/** The context after a decision, with that decision's steps and alerts. */
export const decided = (caseContext, decide, actor, request, now = LATER) => ({ ...caseContext, ...decide(caseContext, actor, request, now) });

/** What a call throws; undefined if it does not. */
export const refusalOf = (call) => {
  try {
    call();
    return undefined;
  } catch (problem) {
    return problem;
  }
};
