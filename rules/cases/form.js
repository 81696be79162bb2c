import { checkAnswers } from '../forms/answers.js';
import { compileForm } from '../forms/compile.js';
import { settle } from '../forms/settle.js';

/** The facts that a case's form sees. Its severity is the reporter's, so a later change never hides or demands an answer. */
export const formContext = (incident) => ({ severity: incident.reportedSeverity, siteId: incident.siteId });

/** A filed case's form, settled. */
export const settleCase = (type, incident) => settle(compileForm(type.fields), incident.answers, formContext(incident));

/** A filed case's answers with some changes laid over them, judged as `checkAnswers` does. A null change clears an answer. */
export const checkChangedAnswers = (type, incident, changes) =>
  checkAnswers(compileForm(type.fields), { ...incident.answers, ...changes }, formContext(incident));
