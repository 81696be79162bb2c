import { z } from 'zod';
import { id, text, wholeNumber } from '../input.js';

export const LIKELIHOODS = ['Rare', 'Unlikely', 'Possible', 'Likely', 'Almost certain'];
export const IMPACTS = ['Negligible', 'Minor', 'Moderate', 'Major', 'Severe'];

const rating = wholeNumber(1, 5, 'Choose from 1 to 5.');

export const riskInput = z.object({
  id: id.optional(),
  likelihood: rating,
  impact: rating,
  mitigation: text(10_000)
    .nullish()
    .transform((words) => words ?? ''),
});

const HIGHEST_SCORES = { low: 4, moderate: 9, high: 16, extreme: 25 };

/** Whether an assessment takes the place of another, if any, that the server had first. The one made last governs, whenever it arrived. */
export const replaces = (assessment, earlier) => !earlier?.assessedAt || assessment.assessedAt >= earlier.assessedAt;

/** The one that governs among a case's assessments, given in the order of their arrival, or undefined. */
export const governingAssessment = (assessments) =>
  assessments.reduce((governing, assessment) => (replaces(assessment, governing) ? assessment : governing), undefined);

/** A case's `{ riskLevel, riskAssessedAt }` once one more assessment has arrived. */
export const riskAfter = ({ riskLevel = null, riskAssessedAt = null }, assessment) =>
  replaces(assessment, { assessedAt: riskAssessedAt })
    ? { riskLevel: assessment.level, riskAssessedAt: assessment.assessedAt }
    : { riskLevel, riskAssessedAt };

/** The `{ score, level }` of a likelihood and an impact. */
export const rateRisk = ({ likelihood, impact }) => {
  const score = likelihood * impact;
  return { score, level: Object.keys(HIGHEST_SCORES).find((level) => score <= HIGHEST_SCORES[level]) };
};
