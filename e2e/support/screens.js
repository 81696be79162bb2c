import fs from 'node:fs';
import { createSource, sampleEvent } from '../../api/test/support/sources.js';

const SCENES = new URL('../../app/src/scenes/', import.meta.url);

/** Every screen that a feature registers, from name to path. The files hold JSX beneath them, so they are read and not imported. */
export const registeredScreens = () => {
  const files = fs.readdirSync(SCENES, { recursive: true }).filter((file) => file.endsWith('feature.js'));
  const source = files.map((file) => fs.readFileSync(new URL(file, SCENES), 'utf8')).join('\n');
  return Object.fromEntries([...source.matchAll(/name: '(\w+)',\s+path: '([^']*)'/g)].map(([, name, path]) => [name, path]));
};

/** The screens before signing in, each as `[name, address, title]`. */
export const ENTRANCES = [
  ['SignIn', 'sign-in', 'Sign in'],
  ['NewOrganization', 'new-organization', 'New organization'],
  ['AcceptInvite', 'accept-invite', 'Accept an invite'],
  ['ResetPassword', 'reset-password', 'Reset password'],
];

const furnish = async (server, org) => {
  const { director, site } = org;
  const officer = await org.invite('officer');
  const incident = await org.file(officer, { severity: 'critical', persons: [{ name: 'Kim Lee', role: 'witness', contact: '' }] });
  const onCase = (list, body) => director.post(`/incidents/${incident.id}/${list}`, body);
  await onCase('notes', { text: 'The lock was drilled.' });
  await onCase('time', { minutes: 30, category: 'Response' });
  await onCase('expenses', { amount: '80', currency: 'EUR', category: 'Repairs', date: incident.occurredAt.slice(0, 10) });
  await onCase('risk', { likelihood: 4, impact: 5, mitigation: 'Fit a steel plate.' });
  await director.post('/shifts', { siteId: site.id });
  const source = await createSource(server, director);
  await source.deliver(sampleEvent());
  const [[event], [{ seq }], types] = await Promise.all(['/events', `/incidents/${incident.id}/audit`, '/types'].map((path) => director.get(path)));
  return { officer, incident, source, event, seq, type: types.find(({ name }) => name === 'Injury') };
};

/** Fills an organization so that every screen has something to show. Returns a director's screens, each as `[name, address, title]`. */
export const directorsScreens = async (server, org) => {
  const { officer, incident, source, event, seq, type } = await furnish(server, org);
  const { workflow } = org;
  const tabbed = (name, address, title, tabs) => tabs.map((tab) => [name, `${address}${tab}`, title]);
  return [
    ['Home', 'incidents', 'Incidents'],
    ['Home', 'activity', 'Activity'],
    ['Home', 'dashboard', 'Dashboard'],
    ['Home', 'settings', 'Settings'],
    ['TypePicker', 'incidents/new', 'New incident'],
    ['Report', `incidents/report/${crypto.randomUUID()}?typeId=${type.id}`, 'Injury'],
    ['Receipt', `incidents/submitted/${incident.id}`, 'Submitted'],
    ['Drafts', 'incidents/drafts', 'Drafts'],
    ...tabbed('Case', `incidents/case/${incident.id}/`, 'Case #1', ['details', 'notes', 'media', 'costs', 'risk', 'history']),
    ['Correction', `incidents/correct/${incident.id}`, 'Correction'],
    ['PastCase', `incidents/past/${incident.id}/${seq}`, /#1/],
    ['Inbox', 'incidents/inbox', 'Inbox'],
    ['Event', `incidents/inbox/${event.id}`, 'Door forced'],
    ['NotFound', 'incidents/not-found', 'Not found'],
    ['Timers', 'incidents/timers', 'Timers'],
    ['ActivityDay', 'activity/day', "A day's activity"],
    ['ArrangeWidgets', 'dashboard/arrange', 'Arrange widgets'],
    ['Account', 'settings/account', 'Account'],
    ['Sync', 'settings/sync', 'Sync'],
    ['Alerts', 'settings/alerts', 'Alerts'],
    ['Members', 'settings/members', 'Members'],
    ['Member', `settings/members/${officer.id}`, 'Member'],
    ['Sites', 'settings/sites', 'Sites'],
    ['Sources', 'settings/sources', 'Integrations'],
    ['Source', `settings/sources/${source.id}`, source.name],
    ['Record', 'settings/record', 'Record'],
    ['AuditTrail', 'settings/audit', 'Audit trail'],
    ['Types', 'settings/types', 'Incident types'],
    ...tabbed('TypeBuilder', `settings/types/${type.id}?tab=`, 'Injury', ['form', 'preview', 'automations', 'settings']),
    ['FieldEditor', `settings/types/${type.id}/field?at=fields.0`, 'Question'],
    ['AutomationEditor', `settings/types/${type.id}/automations/0`, 'Automation'],
    ['Workflows', 'settings/workflows', 'Workflows'],
    ...tabbed('WorkflowBuilder', `settings/workflows/${workflow.id}?tab=`, workflow.name, ['statuses', 'diagram', 'settings']),
    ['TransitionEditor', `settings/workflows/${workflow.id}/transitions/0`, 'Transition'],
    ['MoveCases', `settings/workflows/${workflow.id}/move`, 'Move open cases'],
    ['Review', `settings/review/${type.id}`, 'Review'],
    ['Versions', `settings/versions/${type.id}`, 'Versions'],
    ['Version', `settings/versions/${type.id}/1`, 'Version 1'],
  ];
};
