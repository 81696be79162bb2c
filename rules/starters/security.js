import { ask, is, need, policeQuestions, whatHappened } from './parts.js';

export const theft = {
  name: 'Theft',
  defaultSeverity: 'medium',
  archived: false,
  fields: [
    whatHappened(),
    ask('items', 'Stolen item', 'repeat', {
      fields: [
        need('item', 'What is it?', 'text', { maxLength: 200 }),
        ask('owner', 'Belongs to', 'choice', { options: ['The organization', 'An employee', 'A visitor', 'Not known'] }),
        ask('value', 'Estimated value', 'number', { min: 0, help: 'In the local currency.' }),
        ask('serial', 'Serial or asset number', 'text', { maxLength: 100 }),
        ask('sensitive', 'Does it hold data or open doors?', 'yesno', { help: 'A laptop, phone, file, key or badge.' }),
      ],
    }),
    ask('lastSeen', 'Last seen on', 'date'),
    ask('suspectSeen', 'Was a suspect seen?', 'yesno'),
    need('suspectDescription', 'Describe the suspect', 'text', { multiline: true, showIf: is('suspectSeen') }),
    ...policeQuestions,
  ],
  automations: [
    {
      name: 'Data or keys lost',
      when: { fieldKey: 'items', some: is('sensitive') },
      severityAtLeast: 'high',
      alertRoles: ['investigator', 'director'],
    },
  ],
};

export const unauthorizedAccess = {
  name: 'Unauthorized access',
  defaultSeverity: 'medium',
  archived: false,
  fields: [
    need('method', 'How did they get in?', 'choice', {
      options: ['Tailgating', 'Forced entry', 'Door left open', 'Misused badge or key', 'Over the fence', 'Other'],
    }),
    ask('badge', 'Badge or key number', 'text', { maxLength: 100, showIf: is('method', 'Misused badge or key') }),
    whatHappened(),
    ask('restrictedArea', 'Did they reach a restricted area?', 'yesno'),
    need('outcome', 'Where are they now?', 'choice', { options: ['Escorted out', 'Left unaided', 'Handed to police', 'Still on site', 'Not known'] }),
    ask('intruderDescription', 'Describe them', 'text', { multiline: true, requiredIf: is('outcome', 'Still on site') }),
    ...policeQuestions,
  ],
  automations: [
    { name: 'Forced entry', when: is('method', 'Forced entry'), requiresMedia: true },
    { name: 'Restricted area reached', when: is('restrictedArea'), severityAtLeast: 'high' },
    { name: 'Intruder on site', when: is('outcome', 'Still on site'), severityAtLeast: 'high', alertRoles: ['investigator', 'director'] },
  ],
};

export const workplaceViolence = {
  name: 'Workplace violence',
  defaultSeverity: 'high',
  archived: false,
  fields: [
    need('behaviour', 'What took place?', 'multi', {
      options: ['Verbal abuse', 'Threat', 'Physical assault', 'Sexual harassment', 'Stalking', 'Damage'],
    }),
    need('ongoing', 'Is anyone still in danger?', 'yesno'),
    need('weapon', 'Was a weapon involved?', 'yesno'),
    need('weaponKind', 'Weapon', 'choice', { options: ['Firearm', 'Blade', 'Blunt object', 'Not seen', 'Other'], showIf: is('weapon') }),
    whatHappened({ help: 'Quote any threat word for word.' }),
    ask('aggressorSection', 'The aggressor', 'section', {
      fields: [
        ask('relation', 'They are', 'choice', { options: ['Stranger', 'Customer or visitor', 'Present or past worker', 'Partner or relative'] }),
        ask('aggressor', 'Who, if known', 'person'),
      ],
    }),
    ask('forceSection', 'Use of force', 'section', {
      showIf: { any: [is('behaviour', 'Physical assault'), is('weapon')] },
      fields: [
        need('forceUsed', 'Did security staff use force?', 'yesno'),
        need('forceDetails', 'What force, and why?', 'text', { multiline: true, showIf: is('forceUsed') }),
      ],
    }),
    ...policeQuestions,
  ],
  automations: [
    { name: 'Danger to life', when: { any: [is('ongoing'), is('weapon')] }, severityAtLeast: 'critical' },
    { name: 'Force used', when: is('forceUsed'), alertRoles: ['director'] },
  ],
};
