// The questions that a workflow's rules can look at: those of all the types that use it.
import { compileForm } from '../forms/compile.js';
import { kindOf } from '../forms/kinds/index.js';
import { countOf, fold, listOf } from '../text.js';

const MOST_NAMED = 2;

const groupBy = (items, nameOf) => {
  const groups = new Map();
  for (const item of items) {
    const name = nameOf(item);
    if (!groups.has(name)) groups.set(name, []);
    groups.get(name).push(item);
  }
  return [...groups.values()];
};

const wordingOf = ({ label }) => fold(label.replace(/[\s?:.]+$/, ''));

/** What makes two fields one question, whatever their keys: the same words and the same kind. */
export const meaningOf = (field) => `${field.kind} ${wordingOf(field)}`;

const withoutSections = (fields) => fields.flatMap((field) => (kindOf(field).isSection ? withoutSections(field.fields ?? []) : [field]));

// Fields with one key as one field, with the options of all. Where they are worded differently, the label gives each wording.
const merge = (alike) => ({
  key: alike[0].key,
  label: groupBy(alike, wordingOf)
    .map(([{ label }]) => label)
    .join(' / '),
  kind: alike[0].kind,
  options: [...new Set(alike.flatMap((field) => field.options ?? []))],
  optionLabels: Object.fromEntries(alike.flatMap((field) => Object.entries(field.optionLabels ?? {})).reverse()),
  fields: pooledFields(alike),
});

const pool = (alike) => (alike.length === 1 ? alike[0] : merge(alike));

/** The fields of several types as one form: each key once. */
export const pooledFields = (types) => groupBy(withoutSections(types.flatMap(({ fields }) => fields ?? [])), ({ key }) => key).map(pool);

const identify = ({ field, repeat }) => JSON.stringify([repeat?.key, repeat && meaningOf(repeat.field), field.key, meaningOf(field)]);

/** Each different question of some types once, as `{ field, repeat, owners }`: the repeat that holds it, if any, and the types that ask it. */
export const questionsOf = (types, isWanted = () => true) => {
  const asked = types.flatMap((type) =>
    compileForm(type.fields)
      .nodes.filter(({ field, kind }) => kind.hasAnswer && isWanted(field))
      .map((node) => ({ node, type }))
  );
  return groupBy(asked, ({ node }) => identify(node)).map((alike) => ({
    field: pool(alike.map(({ node }) => node.field)),
    repeat: alike[0].node.repeat?.field ?? null,
    owners: alike.map(({ type }) => type),
  }));
};

/**
 * The questions that a director can pick for a workflow which `users` follow. One whose key is another question in any of `types`,
 * or was in one of the `removed`, comes with the `typeIds` that the rule must name.
 */
export const pickableQuestions = (users, { types = users, removed = [] } = {}) => {
  const byKey = new Map(groupBy(questionsOf(types), ({ field }) => field.key).map((group) => [group[0].field.key, group]));
  const isAmbiguous = (field) =>
    byKey.get(field.key).length > 1 || removed.some((gone) => gone.field.key === field.key && meaningOf(gone.field) !== meaningOf(field));
  return questionsOf(users).map((question) => {
    const needsTypes = [question.field, question.repeat].some((field) => field && isAmbiguous(field));
    return { ...question, typeIds: needsTypes ? question.owners.map(({ id }) => id) : undefined };
  });
};

/** The questions of some versions of a type, oldest first, that its `present` one lacks: `{ typeId, field }`, each as it was last worded. */
export const removedFrom = (versions, present) => {
  const fieldsOf = ({ fields }) => new Map(compileForm(fields).nodes.map(({ key, field }) => [key, field]));
  const asked = fieldsOf(present);
  const lastSeen = new Map(versions.flatMap((version) => [...fieldsOf(version)]));
  return [...lastSeen.values()]
    .filter(({ key }) => !asked.has(key))
    .map(({ key, label, kind, options, optionLabels }) => ({ typeId: present.id, field: { key, label, kind, options, optionLabels } }));
};

/** "Injury and Theft", or "Injury and 3 other types". */
export const nameTypes = (types) => {
  const names = [...new Set(types.map(({ name }) => name))];
  return names.length > MOST_NAMED ? `${names[0]} and ${countOf(names.length - 1, 'other type')}` : listOf(names);
};

/**
 * The scope in which `describeCondition` words the rules of a workflow that `users` follow. `types` are all of the organization's,
 * and `removed` their removed questions, each `{ typeId, field }`.
 */
export const scopeOfTypes = (users, { types = users, removed = [], sites = [] } = {}) => {
  const narrowed = new Map();
  const narrow = (typeIds) => {
    const owners = types.filter(({ id }) => typeIds.includes(id));
    return { form: compileForm(pooledFields(owners)), whose: nameTypes(owners), removed: removed.filter(({ typeId }) => typeIds.includes(typeId)) };
  };
  // A type that has left for another workflow took its questions along.
  const elsewhere = types.filter((type) => !users.includes(type)).flatMap((type) => compileForm(type.fields).nodes);
  return {
    form: compileForm(pooledFields(users)),
    sites,
    isGuard: true,
    removed: [...removed, ...elsewhere],
    narrow: (typeIds) => narrowed.get(String(typeIds)) ?? narrowed.set(String(typeIds), narrow(typeIds)).get(String(typeIds)),
  };
};
