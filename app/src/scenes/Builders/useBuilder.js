import { useMemo } from 'react';
import { describeTypeChanges, describeWorkflowChanges } from '#rules/editing/changes';
import { typeContent, workflowContent } from '#rules/editing/content';
import { mergeTypes, mergeWorkflows } from '#rules/editing/merge';
import { reviewType, reviewWorkflow } from '#rules/editing/review';
import { compileForm } from '#rules/forms/compile';
import { pickableQuestions, removedFrom, scopeOfTypes } from '#rules/workflows/questions';
import { editEntry, useDefinitions } from '../../recoil/editing';
import { useMembers, useSites } from '../../recoil/organization';
import { useRemovedQuestions } from '../../recoil/versions';

const NONE = [];

const edited = ({ id, value }) => ({ ...value, id });
const inUse = (entries) => entries.flatMap(({ published }) => published ?? []);
const besides = (entry, entries) => entries.filter(({ id }) => id !== entry.id);

const forType = (entry, { types, workflows, sites, members, removedQuestions }) => {
  const workflowEntry = workflows.find(({ id }) => id === entry.value.workflowId);
  const workflow = workflowEntry?.published ?? workflowEntry?.value;
  const names = { sites, members, workflows: workflows.map(({ id, value }) => ({ id, name: value.name })) };
  const others = besides(entry, types);
  const ofBase = compileForm(entry.base?.fields ?? NONE).nodes.map(({ field }) => ({ typeId: entry.id, field }));
  const removed = [...ofBase, ...removedQuestions.filter(({ typeId }) => typeId === entry.id)];
  const form = compileForm(entry.value.fields);
  return {
    ...reviewType(edited(entry), { published: entry.base, workflow, sites, members, others: inUse(others), removed }),
    form,
    scope: { form, sites, members, removed },
    otherTypes: [...inUse(others), ...others.filter(({ isEdited }) => isEdited).map(edited)],
    workflow,
    workflowEntry,
    screen: 'TypeBuilder',
    contentOf: typeContent,
    merge: mergeTypes,
    describeChanges: (before, after) => describeTypeChanges(before, after, names),
  };
};

const forWorkflow = (entry, { types: entries, workflows, sites, removedQuestions }) => {
  const types = entries.map(edited);
  const usersAmong = (list) => list.filter(({ workflowId }) => workflowId === entry.id);
  const users = usersAmong(types);
  // Until a type uses the workflow, its rules may pick from the questions of any.
  const asked = users.length > 0 ? users : types;
  const removed = [
    ...inUse(entries).flatMap((type) =>
      removedFrom(
        [type],
        types.find(({ id }) => id === type.id)
      )
    ),
    ...removedQuestions,
  ];
  const scope = { ...scopeOfTypes(asked, { types, removed, sites }), pickable: () => pickableQuestions(asked, { types, removed }) };
  const others = inUse(besides(entry, workflows));
  return {
    ...reviewWorkflow(entry.value, { published: entry.base, types: users, typesInUse: usersAmong(inUse(entries)), others, scope }),
    scope,
    users,
    screen: 'WorkflowBuilder',
    contentOf: workflowContent,
    merge: mergeWorkflows,
    describeChanges: (before, after) => describeWorkflowChanges(before, after, { scope }),
  };
};

/** A type or workflow under edit: its entry, its `problems` and `warnings`, the `scope` that its rules look at, and `edit(change)`. */
const useBuilder = (id) => {
  const { source, types, workflows } = useDefinitions();
  const [sites, members] = [useSites(), useMembers()];
  const removedQuestions = useRemovedQuestions(Boolean(id)).data ?? NONE;
  const builder = useMemo(() => {
    const entry = [...types, ...workflows].find((other) => other.id === id);
    if (!entry) return undefined;
    const around = { types, workflows, sites, members, removedQuestions };
    const particular = entry.kind === 'type' ? forType(entry, around) : forWorkflow(entry, around);
    return { ...entry, ...around, ...particular, edit: (change) => editEntry(entry, change) };
  }, [id, types, workflows, sites, members, removedQuestions]);
  return { source, builder };
};

export default useBuilder;
