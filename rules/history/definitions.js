import { describeTypeChanges, describeWorkflowChanges } from '../editing/changes.js';
import { quote } from '../forms/values.js';

const publish =
  (noun, describeChanges) =>
  ({ before, after }, context) => ({
    sentence: `Version ${after.version} of the ${noun} ${quote(after.name)} published`,
    details: describeChanges(before, after, context),
  });

export default {
  type: { label: 'Incident types', noun: 'Type', icon: 'form-select', actions: { publish: publish('type', describeTypeChanges) } },
  workflow: { label: 'Workflows', noun: 'Workflow', icon: 'sitemap-outline', actions: { publish: publish('workflow', describeWorkflowChanges) } },
};
