// An addendum is what a device had typed for a case that another device submitted or changed first. It is added as notes and media.
import { z } from 'zod';
import { orElse } from '../forms/schema.js';
import { flag, id, oneOf, requiredText } from '../input.js';
import { SEVERITIES } from '../vocabulary.js';
import { permissionsFor } from '../access/cases.js';
import { isLessSevere, runAutomations } from './automations.js';
import { reportInput } from './content.js';
import { addStep, begin, criticalAlert } from './decision.js';
import { withRevisions } from './revisions.js';
import { MAX_NOTE } from './notes.js';

const MAX_NOTES = 20;
const REASON = 'Raised to the severity that it was given on another device';

/** `severity` is the least that the case should have, and `critical` alerts the directors whatever the case's severity is. */
export const addendumInput = z.object({
  id: id.optional(),
  text: requiredText(MAX_NOTES * MAX_NOTE),
  severity: oneOf(SEVERITIES).nullish(),
  critical: orElse(flag, () => false),
  media: reportInput.shape.media,
});

/** A text in as many notes as it needs, never cut through the middle of an emoji. */
export const inNotes = (text) => {
  if (text.length <= MAX_NOTE) return [text];
  const first = text.slice(0, MAX_NOTE).replace(/[\ud800-\udbff]$/, '');
  return [first, ...inNotes(text.slice(first.length))];
};

/** Raises the severity, as a correction, if the member may correct the case. A critical addendum alerts even if they may not. */
export const decideAddendum = (caseContext, actor, { id: writeId, severity, critical }) => {
  const { incident } = caseContext;
  let decision = begin(incident);
  const isGraver = Boolean(severity) && isLessSevere(incident.severity, severity);
  if (isGraver && permissionsFor(caseContext, actor).correct) {
    const raised = withRevisions(incident, { severity }, { writeId, corrected: true });
    decision = runAutomations(addStep(decision, 'correct', raised, { reason: REASON }), caseContext, incident, writeId);
  }
  const mustAlert = critical || (isGraver && severity === 'critical');
  const hasAlerted = decision.alerts.some(({ cause }) => cause === 'critical');
  return mustAlert && !hasAlerted ? { ...decision, alerts: [...decision.alerts, criticalAlert()] } : decision;
};
