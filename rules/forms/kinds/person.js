import { fold, listOf } from '../../text.js';
import { PERSON_ROLES } from '../../vocabulary.js';
import { MAX_LINE } from '../limits.js';
import { asText, isAnswered, isMap, quote } from '../values.js';
import { defineKind, InvalidAnswer } from './define.js';
import textKind from './text.js';

const PERSON_KEYS = ['name', 'role', 'contact'];

const read = (value) => {
  if (!isMap(value)) return new InvalidAnswer('Give a person with a name.');
  const person = {};
  for (const [key, part] of Object.entries(value)) {
    if (!PERSON_KEYS.includes(key)) return new InvalidAnswer(`${quote(key)} is not accepted here. A person has a name, a role and a contact.`);
    if (part != null && typeof part !== 'string') return new InvalidAnswer(`The ${key} must be text.`);
    if (!isAnswered(part)) continue;
    const text = textKind.read(part);
    if (text instanceof InvalidAnswer) return text;
    person[key] = key === 'role' ? fold(text) : text;
    if (person[key].length > MAX_LINE) return new InvalidAnswer(`Use at most ${MAX_LINE} characters for the ${key}.`);
  }
  if (!person.name) return new InvalidAnswer("Enter the person's name.");
  if (person.role && !PERSON_ROLES.includes(person.role)) return new InvalidAnswer(`Choose ${listOf(PERSON_ROLES, 'or')} as the role.`);
  return person;
};

const format = (person) => {
  if (!isMap(person)) return undefined;
  const [name, role, contact] = PERSON_KEYS.map((key) => (isAnswered(person[key]) ? asText(person[key]) : ''));
  const who = role ? `${name} (${role})` : name;
  return [who.trim(), contact].filter(Boolean).join(', ');
};

export default defineKind({ name: 'Person', icon: 'account-outline', help: 'A name, a role and a contact.', read, format });
