import { useMemo } from 'react';
import { describeTypeChanges, describeWorkflowChanges } from '#rules/editing/changes';
import { pooledFields } from '#rules/editing/conditions';
import { typeContent, workflowContent } from '#rules/editing/content';
import { mergeTypes, mergeWorkflows } from '#rules/editing/merge';
import { reviewType, reviewWorkflow } from '#rules/editing/review';
import { compileForm } from '#rules/forms/compile';
import { editEntry, useDefinitions } from '../../recoil/editing';
import { useMembers, useSites } from '../../recoil/organization';

const forType = (entry, { workflows, sites, members }) => {
  const workflowEntry = workflows.find(({ id }) => id === entry.value.workflowId);
  const workflow = workflowEntry?.published ?? workflowEntry?.value;
  const names = { sites, members, workflows: workflows.map(({ id, value }) => ({ id, name: value.name })) };
  return {
    ...reviewType(entry.value, { published: entry.base, workflow, sites, members }),
    form: compileForm(entry.value.fields),
    workflow,
    workflowEntry,
    screen: 'TypeBuilder',
    contentOf: typeContent,
    merge: mergeTypes,
    describeChanges: (before, after) => describeTypeChanges(before, after, names),
  };
};

const forWorkflow = (entry, { types, sites }) => {
  const users = types.map(({ value }) => value).filter(({ workflowId }) => workflowId === entry.id);
  // Until a type uses the workflow, its rules may pick from the questions of any.
  const asked = users.length > 0 ? users : types.map(({ value }) => value);
  return {
    ...reviewWorkflow(entry.value, { types: users, sites }),
    form: compileForm(pooledFields(asked)),
    users,
    screen: 'WorkflowBuilder',
    contentOf: workflowContent,
    merge: mergeWorkflows,
    describeChanges: (before, after) => describeWorkflowChanges(before, after, { types: asked, sites }),
  };
};

/** A type or workflow under edit: its entry, its `problems` and `warnings`, the `form` that its rules look at, and `edit(change)`. */
const useBuilder = (id) => {
  const { source, types, workflows } = useDefinitions();
  const [sites, members] = [useSites(), useMembers()];
  const builder = useMemo(() => {
    const entry = [...types, ...workflows].find((other) => other.id === id);
    if (!entry) return undefined;
    const around = { types, workflows, sites, members };
    return { ...entry, ...around, ...(entry.kind === 'type' ? forType : forWorkflow)(entry, around), edit: (change) => editEntry(entry, change) };
  }, [id, types, workflows, sites, members]);
  return { source, builder };
};

export default useBuilder;
