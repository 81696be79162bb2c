// A kind's setting is `{ schema, describe, problem?, misplaced? }`. Kinds that share a key share its `schema`.
// `describe(field, name)` words a change to it, `problem(field)` says why its value cannot be published,
// and `misplaced` refuses it on a kind that does not declare it.
import { z } from 'zod';
import { text } from '../../input.js';
import { quote } from '../values.js';

const bound = z.union([z.number(), text(10)], 'Give a number, or a date as YYYY-MM-DD.');

/** The `describe` of a setting that is a limit, such as the "minimum". */
export const describeLimit =
  (key, words, format = String) =>
  (field, name) =>
    field[key] == null ? `${name} no longer has a ${words}.` : `The ${words} of ${name} is now ${format(field[key])}.`;

const orderProblem = ({ label, min, max }) => (min > max ? `The maximum of ${quote(label)} is below its minimum.` : undefined);

/** The settings `min` and `max`. `problemOf(value, side, field)` judges one of them, and `format` words it. */
export const boundSettings = (problemOf, format) => {
  const both = { schema: bound, misplaced: 'Only a number, a date, a multiple choice or a repeat can have a minimum or maximum.' };
  return {
    min: { ...both, describe: describeLimit('min', 'minimum', format), problem: (field) => problemOf(field.min, 'min', field) },
    max: {
      ...both,
      describe: describeLimit('max', 'maximum', format),
      problem: (field) => problemOf(field.max, 'max', field) ?? orderProblem(field),
    },
  };
};

/** Why a value cannot be the `min` or `max` of a count, or undefined. */
export const countProblem = (count, side) => {
  const least = side === 'min' ? 0 : 1;
  return Number.isInteger(count) && count >= least ? undefined : `Give a whole number from ${least}.`;
};

/** Why a size is outside a field's `min` and `max`, such as "Choose at least 2."; undefined if it is within them. */
export const sizeProblem = (verb, size, { min, max }) => {
  if (min != null && size < min) return `${verb} at least ${min}.`;
  return max != null && size > max ? `${verb} at most ${max}.` : undefined;
};
