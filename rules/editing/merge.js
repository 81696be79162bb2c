// Combines two directors' edits of one version. Only where both changed the same setting is there a clash, and then a person chooses.
import { compileForm } from '../forms/compile.js';
import { holdsFields, kindOf } from '../forms/kinds/index.js';
import { own, quote } from '../forms/values.js';
import { capitalize } from '../text.js';
import { closedStatusesOf } from '../workflows/definition.js';
import { typeContent, workflowContent } from './content.js';
import { withFreshKeys } from './fields.js';
import { takenKeys } from './keys.js';
import { differs, isReordered } from './lists.js';
import { automationsOf, outlinesOf, transitionsOf } from './outline.js';
import { findRenames, idOf, idsWith } from './renames.js';
import { nameTransition, renameStatuses } from './workflow.js';

// Each merge takes `sides`, which is [base, mine, theirs], and `clash()`, which notes a clash and says whether theirs is kept.
const mergeValue = ([base, mine, theirs], clash) => {
  if (!differs(base, mine)) return theirs;
  if (!differs(base, theirs) || !differs(mine, theirs)) return mine;
  return clash() ? theirs : mine;
};

const mergeOrder = ([base, mine, theirs]) => {
  const [order, other] = isReordered(base, mine) ? [[...mine], theirs] : [[...theirs], mine];
  other.forEach((item, index) => {
    if (!order.includes(item)) order.splice(order.indexOf(other[index - 1]) + 1, 0, item);
  });
  return order;
};

const mergeSet = (sides) => {
  const [base, mine, theirs] = sides.map((list) => list ?? []);
  return mergeOrder([base, mine, theirs]).filter((item) => !base.includes(item) || (mine.includes(item) && theirs.includes(item)));
};

// `mergers` has a function for each key that is not merged as a plain value.
const mergeRecord = (sides, clash, mergers = {}) => {
  const [, mine, theirs] = sides;
  const merged = Object.keys({ ...theirs, ...mine }).map((key) => {
    const merge = own(mergers, key) ?? mergeValue;
    const values = sides.map((side) => own(side, key));
    return [key, merge(values, clash)];
  });
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
};

// An item that one side removed and the other changed is a clash too.
const mergeItems = (sides, clashOn, mergers) =>
  mergeOrder(sides.map((side) => [...side.keys()])).flatMap((identity) => {
    const versions = sides.map((side) => side.get(identity));
    const [, mine, theirs] = versions;
    const clash = () => clashOn(identity, mine ?? theirs);
    const merged = mine && theirs ? mergeRecord(versions, clash, mergers) : mergeValue(versions, clash);
    return merged ? [[identity, merged]] : [];
  });

const mergeFields = (types, clashOn) => {
  const flat = outlinesOf(...types).map(
    (outline) => new Map([...outline].map(([identity, { field, parent }]) => [identity, { ...field, fields: undefined, parent }]))
  );
  const clash = (identity, field) => clashOn(`fields.${identity}`, `The ${kindOf(field).noun} ${quote(field.label)}`);
  const merged = new Map(mergeItems(flat, clash, { options: mergeSet, optionLabels: mergeRecord }));

  // A field whose section is gone, or now lies inside it, goes to the top of the form rather than being lost.
  const parents = new Map();
  const leadsTo = (from, target) => from != null && (from === target || leadsTo(parents.get(from), target));
  for (const [identity, { parent }] of merged) {
    parents.set(identity, merged.has(parent) && holdsFields(merged.get(parent)) && !leadsTo(parent, identity) ? parent : null);
  }
  const childrenOf = (holder) =>
    [...merged]
      .filter(([identity]) => parents.get(identity) === holder)
      .map(([identity, { parent, fields, ...field }]) => (holdsFields(field) ? { ...field, fields: childrenOf(identity) } : field));
  return childrenOf(null);
};

// Two new questions may have been given the same key. Theirs is published and keeps it, so mine takes another.
const withDistinctKeys = ([base, mine, theirs]) => {
  const [old, published] = [base, theirs].map(({ fields }) => compileForm(fields).questions);
  const hasTakenKey = ({ key, field }) =>
    !old.has(key) && published.has(key) && ['kind', 'label'].some((part) => published.get(key).field[part] !== field[part]);
  const rekeyed = compileForm(mine.fields).nodes.filter(hasTakenKey);
  return [base, withFreshKeys(mine, rekeyed, takenKeys(mine, [...old.keys(), ...published.keys()])), theirs];
};

const collectClashes = (keepTheirs, merge) => {
  const clashes = new Map();
  const merged = merge((id, subject) => {
    clashes.set(id, { id, subject });
    return keepTheirs.includes(id);
  });
  return { merged, clashes: [...clashes.values()] };
};

const SETTING_NAMES = { name: 'The name', defaultSeverity: 'The starting severity', workflowId: 'The workflow', archived: 'Archiving' };
const mergeSetting = (sides, key, clashOn) =>
  mergeValue(
    sides.map((side) => side[key]),
    () => clashOn(key, SETTING_NAMES[key])
  );

/** Both sets of edits to a type, as `{ merged, clashes }`. A clash is `{ id, subject }`, and goes my way unless its id is in `keepTheirs`. */
export const mergeTypes = (base, mine, theirs, keepTheirs = []) =>
  collectClashes(keepTheirs, (clashOn) => {
    const sides = withDistinctKeys([base, mine, theirs].map(typeContent));
    const automationClash = (identity, { name }) => clashOn(`automations.${identity}`, `The automation ${quote(name)}`);
    return {
      ...Object.fromEntries(Object.keys(SETTING_NAMES).map((key) => [key, mergeSetting(sides, key, clashOn)])),
      fields: mergeFields(sides, clashOn),
      automations: mergeItems(sides.map(automationsOf), automationClash, { alertRoles: mergeSet }).map(([, automation]) => automation),
    };
  });

// Gives all three sides the same names for the same statuses, so that an edit follows a status that the other side renamed.
const alignStatuses = ([base, mine, theirs], clashOn) => {
  const renames = [base, mine, theirs].map((side) => findRenames(base, side));
  const namesOf = (status) => renames.map((renamed) => renamed.get(status) ?? status);
  const agreed = base.statuses
    .map((status) => [namesOf(status), mergeValue(namesOf(status), () => clashOn(`statuses.${status}`, `The name of the status ${quote(status)}`))])
    .filter(([names, name]) => names.some((other) => other !== name));
  return [base, mine, theirs].map((side, index) => renameStatuses(side, new Map(agreed.map(([names, name]) => [names[index], name]))));
};

const TRANSITION_LISTS = { roles: mergeSet, requiresFields: mergeSet, requiresFieldsOf: mergeRecord, requires: mergeSet, notBy: mergeSet };

/** Both sets of edits to a workflow, in the same shape as `mergeTypes`. */
export const mergeWorkflows = (base, mine, theirs, keepTheirs = []) =>
  collectClashes(keepTheirs, (clashOn) => {
    const sides = alignStatuses([base, mine, theirs].map(workflowContent), clashOn);
    const transitionClash = (identity, transition) => clashOn(`transitions.${identity}`, capitalize(nameTransition(transition)));
    const transitions = mergeItems(transitionsOf(...sides), transitionClash, TRANSITION_LISTS).map(([, transition]) => transition);

    // A status that one side removed stays while a transition of the other side needs it.
    const wanted = new Set([...mergeSet(sides.map((side) => side.statuses)), ...transitions.flatMap(({ from, to }) => [from, to])]);
    const statuses = mergeOrder(sides.map((side) => side.statuses)).filter((status) => wanted.has(status));
    const hoursOf = (status) =>
      mergeValue(
        sides.map((side) => own(side.dueHours, status)),
        () => clashOn(`dueHours.${status}`, `The time allowed in ${quote(status)}`)
      );
    const idAmong = (status) => idOf(sides.findLast((side) => side.statuses.includes(status)) ?? {}, status);
    return {
      name: mergeSetting(sides, 'name', clashOn),
      statuses,
      statusIds: idsWith(statuses.map((status) => [status, idAmong(status)])),
      transitions,
      closedStatuses: mergeSet(sides.map(closedStatusesOf)).filter((status) => wanted.has(status)),
      dueHours: Object.fromEntries(statuses.map((status) => [status, hoursOf(status)]).filter(([, hours]) => hours)),
    };
  });
