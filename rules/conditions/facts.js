// What a condition can ask about the case itself. Each is described as a choice field, so it is checked and worded like one.
import { capitalize } from '../text.js';
import { RISK_LEVELS, SEVERITIES } from '../vocabulary.js';

const scale = (key, label, fact, options) => ({
  key,
  label,
  fact,
  kind: 'choice',
  ranked: true,
  options,
  optionLabels: Object.fromEntries(options.map((option) => [option, capitalize(option)])),
});

export const FACTS = new Map(
  [
    { ...scale('$severity', 'Severity', 'severity', SEVERITIES), isAlwaysKnown: true },
    { key: '$siteId', label: 'Site', fact: 'siteId', kind: 'text', isAlwaysKnown: true },
    scale('$riskLevel', 'Risk level', 'riskLevel', RISK_LEVELS),
  ].map((field) => [field.key, field])
);
