import { isAnswered, own } from '../values.js';
import choice from './choice.js';
import date from './date.js';
import { defineKind } from './define.js';
import multi from './multi.js';
import number from './number.js';
import person from './person.js';
import repeat from './repeat.js';
import section from './section.js';
import text from './text.js';
import yesno from './yesno.js';

/** Every kind under the word that a field stores as its `kind`, in the order that the builder offers them. */
export const KINDS = { text, number, choice, multi, yesno, date, person, section, repeat };

const NO_KIND = defineKind({});

/** The declaration of a field's kind. What has no kind, such as a report's title, gets the defaults. */
export const kindOf = (field) => own(KINDS, field?.kind) ?? NO_KIND;

/** Whether a field has an answer of its own. */
export const hasAnswer = (field) => kindOf(field).hasAnswer;

/** Whether a field is answered from a list of options. */
export const hasOptions = (field) => kindOf(field).hasOptions;

/** Whether a field is a section or a repeat. */
export const holdsFields = (field) => kindOf(field).isSection || kindOf(field).isRepeat;

export const FIELD_KINDS = Object.keys(KINDS);
export const QUESTION_KINDS = FIELD_KINDS.filter((kind) => !holdsFields({ kind }));

/** The settings of all kinds, by key. */
export const KIND_SETTINGS = Object.assign({}, ...Object.values(KINDS).map(({ settings }) => settings));

/** Reads one answer: its stored form, undefined if it is blank, or an InvalidAnswer. */
export const readAnswer = (kind, value, field) => (isAnswered(value) ? kind.read(value, field) : undefined);
