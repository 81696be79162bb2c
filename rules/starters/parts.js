/** A field with the defaults of a saved one. */
export const ask = (key, label, kind, more) => ({ key, label, kind, options: [], required: false, showIf: null, ...more });

/** A field that must be answered whenever it shows. */
export const need = (key, label, kind, more) => ask(key, label, kind, { required: true, ...more });

/** The condition that a question has an answer: by default, yes. */
export const is = (fieldKey, equals = true) => ({ fieldKey, equals });

export const whatHappened = (more) =>
  need('description', 'What happened?', 'text', { multiline: true, help: 'What you saw and did, in order.', ...more });

export const policeQuestions = [
  ask('policeCalled', 'Police informed?', 'yesno'),
  ask('policeReference', 'Police reference', 'text', { maxLength: 100, showIf: is('policeCalled') }),
];
