import { z } from 'zod';
import { once } from '../../conditions/once.js';
import { VALUE_TESTS } from '../../conditions/shape.js';
import { flag } from '../../input.js';
import { fold } from '../../text.js';
import { MAX_TEXT } from '../limits.js';
import { unstorable } from '../values.js';
import { defineKind, InvalidAnswer } from './define.js';
import { describeLimit } from './settings.js';

export default defineKind({
  name: 'Text',
  icon: 'text',
  settings: {
    multiline: { schema: flag, describe: (field, name) => `${name} now takes ${field.multiline ? 'several lines' : 'one line'}.` },
    maxLength: {
      schema: z.int('Give a whole number.').min(1, 'Allow at least 1.').max(MAX_TEXT, `Allow at most ${MAX_TEXT}.`),
      describe: describeLimit('maxLength', 'length limit'),
    },
  },
  isFreeText: true,
  read: (value) => {
    const problem = typeof value === 'string' ? unstorable(value)?.body : 'This must be text.';
    return problem ? new InvalidAnswer(problem) : value.trim();
  },
  boundsProblem: (answer, field) => {
    const most = field.maxLength ?? MAX_TEXT;
    return answer.length > most ? `Use at most ${most} characters.` : undefined;
  },
  tests: VALUE_TESTS,
  valueWords: 'text',
  matcher: (values) => {
    const texts = new Set(values.filter((value) => typeof value === 'string').map(fold));
    return (answer, state) => texts.has(once(state, answer, fold));
  },
});
