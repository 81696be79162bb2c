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

/** The `{ score, level }` of a likelihood and an impact. */
export const rateRisk = ({ likelihood, impact }) => {
  const score = likelihood * impact;
  return { score, level: Object.keys(HIGHEST_SCORES).find((level) => score <= HIGHEST_SCORES[level]) };
};
