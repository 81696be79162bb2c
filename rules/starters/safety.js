import { ask, is, need, whatHappened } from './parts.js';

const HOSPITAL = ['Treated in hospital', 'Admitted to hospital'];
const BODY_PARTS = ['Head', 'Eyes', 'Neck', 'Back', 'Chest or abdomen', 'Arm', 'Hand', 'Leg', 'Foot'];
const someTreatment = (treatment) => ({ fieldKey: 'injured', some: is('treatment', treatment) });

export const emergency = {
  name: 'Emergency',
  defaultSeverity: 'critical',
  archived: false,
  fields: [
    need('emergency', 'What is happening?', 'choice', {
      options: ['Fire', 'Medical', 'Violence or weapon', 'Bomb threat', 'Gas or chemical', 'Other'],
    }),
    ask('inDanger', 'Is anyone hurt or in danger?', 'yesno'),
    ask('servicesCalled', 'Emergency services called?', 'yesno', { help: 'This report does not call them.' }),
  ],
  automations: [],
};

export const injury = {
  name: 'Injury',
  defaultSeverity: 'medium',
  archived: false,
  fields: [
    need('injury', 'Injury?', 'yesno', { help: 'Answer No for a near miss.' }),
    need('injuryDetails', 'Describe the injury', 'text', { multiline: true, showIf: is('injury') }),
    ask('injured', 'Injured person', 'repeat', {
      showIf: is('injury'),
      fields: [
        need('name', 'Name', 'text', { maxLength: 200 }),
        ask('relation', 'They are', 'choice', { options: ['Employee', 'Contractor', 'Visitor', 'Member of the public'] }),
        ask('bodyParts', 'Where are they hurt?', 'multi', { options: BODY_PARTS }),
        need('treatment', 'Treatment', 'choice', { options: ['None', 'First aid', ...HOSPITAL, 'Died'] }),
        ask('hospital', 'Hospital', 'text', { showIf: { fieldKey: 'treatment', oneOf: HOSPITAL }, requiredIf: is('treatment', HOSPITAL[1]) }),
      ],
    }),
    ask('cause', 'Cause', 'choice', {
      options: ['Slip, trip or fall', 'Struck by an object', 'Vehicle', 'Lifting', 'Machinery', 'Illness', 'Other'],
    }),
    whatHappened({ required: false }),
    ask('hazardRemains', 'Could it hurt someone else?', 'yesno'),
    need('precautions', 'What was done to make it safe?', 'text', { multiline: true, showIf: is('hazardRemains') }),
  ],
  automations: [
    { name: 'Hospital admission', when: someTreatment(HOSPITAL[1]), severityAtLeast: 'high', alertRoles: ['director'] },
    { name: 'Fatality', when: someTreatment('Died'), severityAtLeast: 'critical' },
  ],
};

export const facilityFault = {
  name: 'Facility fault',
  defaultSeverity: 'low',
  archived: false,
  fields: [
    need('system', 'What is faulty?', 'choice', {
      options: ['Door or lock', 'Fence or gate', 'Lighting', 'Camera', 'Intruder alarm', 'Fire safety', 'Lift', 'Water or power', 'Other'],
    }),
    ask('description', 'Describe the fault', 'text', { multiline: true, requiredIf: is('system', 'Other') }),
    need('trapped', 'Is anyone trapped?', 'yesno', { showIf: is('system', 'Lift') }),
    ask('exposed', 'Does it leave the site unsafe or open?', 'yesno'),
    need('cover', 'What covers it until it is repaired?', 'text', { multiline: true, showIf: is('exposed') }),
    ask('workOrder', 'Work order number', 'text', { maxLength: 100 }),
  ],
  automations: [
    { name: 'Site exposed', when: is('exposed'), severityAtLeast: 'medium' },
    { name: 'Fire safety impaired', when: is('system', 'Fire safety'), severityAtLeast: 'high', alertRoles: ['director'] },
    { name: 'Person trapped', when: is('trapped'), severityAtLeast: 'critical' },
  ],
};
