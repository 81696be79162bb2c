// A type with its workflow as a JSON file. Ids mean nothing in another organization, so the file also holds the names behind them.
import { z } from 'zod';
import { mapTests, testOf } from '../conditions/shape.js';
import { typeInput } from '../forms/definition.js';
import { isMap, own, quote } from '../forms/values.js';
import { assertStorable, check } from '../input.js';
import { invalid } from '../problem.js';
import { fold } from '../text.js';
import { workflowInput } from '../workflows/definition.js';
import { appliesTo } from '../workflows/demands.js';
import { typeContent, workflowContent } from './content.js';
import { rulesOfType, rulesOfWorkflow } from './dependents.js';
import { patch } from './lists.js';
import { sitesIn } from './review.js';

const FORMAT = 'sims-incident-type/1';

export const MAX_IMPORT_LENGTH = 4_000_000;

const names = z.record(z.string(), z.string()).default({});
const fileInput = z.object({ type: typeInput.omit({ workflowId: true }), workflow: workflowInput.nullish(), sites: names, members: names });

const namesOf = (list, ids, key) => Object.fromEntries(list.filter(({ id }) => ids.includes(id)).map((item) => [item.id, item[key]]));

// The imported type gets a new id, so a rule that names this type must find its question by key alone.
const withoutOwnId = (transition, type) => {
  const inTest = ({ typeIds, ...test }) => (appliesTo({ typeIds }, type) ? test : { ...test, typeIds });
  const ofOthers = Object.entries(transition.requiresFieldsOf ?? {}).filter(([, typeIds]) => !appliesTo({ typeIds }, type));
  return patch(transition, { when: mapTests(transition.when, inTest), requiresFieldsOf: Object.fromEntries(ofOthers) }, []);
};

/** The text of a type's file. */
export const exportType = (type, workflow, { sites, members }) => {
  const { workflowId, archived, ...content } = typeContent(type);
  const siteIds = [...rulesOfType(content), ...rulesOfWorkflow(workflow)].flatMap(({ condition }) => sitesIn(condition));
  const assignees = content.automations.map(({ assignTo }) => assignTo);
  const file = {
    format: FORMAT,
    type: content,
    workflow: workflowContent({ ...workflow, transitions: workflow.transitions.map((transition) => withoutOwnId(transition, type)) }),
    sites: namesOf(sites, siteIds, 'name'),
    members: namesOf(members, assignees, 'displayName'),
  };
  return `${JSON.stringify(file, null, 2)}\n`;
};

const refuse = (message) => {
  throw invalid({ text: message });
};

const parseJson = (text) => {
  if (!text.trim()) refuse('Paste the text of an exported type.');
  if (text.length > MAX_IMPORT_LENGTH) refuse(`This is too long. A file can have at most ${MAX_IMPORT_LENGTH / 1_000_000} million characters.`);
  if (text.includes('\0')) refuse('This file is not UTF-8 text. Save it again as UTF-8.');
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    return refuse(`This is not valid JSON. ${error.message}`);
  }
};

const readFile = (text) => {
  const json = parseJson(text);
  // A type by itself, as the API gives it, is accepted too.
  const given = isMap(json) && Array.isArray(json.fields) ? { type: json } : json;
  if (!isMap(given) || !isMap(given.type)) refuse('This is not an exported incident type. It has no "type".');
  if (given.format && given.format !== FORMAT) refuse(`The format ${quote(given.format)} is not one that this version can read.`);
  if (text.includes('\ufffd')) refuse('Some letters in this file are unreadable. Save it again as UTF-8.');
  const { data, fields } = check(fileInput, given);
  if (fields) refuse(`At ${Object.keys(fields)[0]}: ${Object.values(fields)[0]}`);
  assertStorable(data);
  return data;
};

// The id of this organization's site or member that has the same id, or else of the only one with that name.
const findHere = (list, id, name, key) => {
  const sameName = list.filter((item) => name && fold(item[key]) === fold(name));
  return (list.find((item) => item.id === id) ?? (sameName.length === 1 ? sameName[0] : undefined))?.id;
};

/**
 * Reads a type's file for this organization: `{ type, workflow, notes }`, or a 422 on `text`. Sites and members are matched by name.
 * `notes` tell of those that were not: such an assignment is dropped, and such a rule blocks publishing until it is mended.
 */
export const importType = (text, { sites, members }) => {
  const file = readFile(text);
  const notes = new Set();

  const ourSite = (value) => {
    const name = own(file.sites, fold(String(value)));
    const found = findHere(sites, fold(String(value)), name, 'name');
    if (!found)
      notes.add(`${name ? `You have no site named ${quote(name)}` : 'A site in the file is not yours'}. Choose one in the rules that name it.`);
    return found ?? value;
  };
  const withOurSites = (test) => {
    if (test.fieldKey !== '$siteId') return test;
    if (test.oneOf) return { ...test, oneOf: test.oneOf.map(ourSite) };
    return ['equals', 'notEquals'].includes(testOf(test)) ? { ...test, [testOf(test)]: ourSite(test[testOf(test)]) } : test;
  };
  const adopt = (part, ...keys) => ({
    ...part,
    ...Object.fromEntries(keys.filter((key) => part[key]).map((key) => [key, mapTests(part[key], withOurSites)])),
  });
  const adoptField = (field) => ({ ...adopt(field, 'showIf', 'requiredIf'), ...(field.fields && { fields: field.fields.map(adoptField) }) });

  const adoptAutomation = (automation) => {
    const name = own(file.members, automation.assignTo);
    const assignTo =
      automation.assignTo &&
      findHere(
        members.filter((member) => member.active),
        automation.assignTo,
        name,
        'displayName'
      );
    if (automation.assignTo && !assignTo)
      notes.add(`${quote(automation.name)} assigned cases to ${name ?? 'someone'}, who was not found here. Choose a member.`);
    return patch(adopt(automation, 'when'), { assignTo }, []);
  };

  const type = typeContent({
    ...file.type,
    archived: false,
    fields: file.type.fields.map(adoptField),
    automations: file.type.automations.map(adoptAutomation),
  });
  const workflow =
    file.workflow && workflowContent({ ...file.workflow, transitions: file.workflow.transitions.map((transition) => adopt(transition, 'when')) });
  return { type, workflow: workflow ?? null, notes: [...notes] };
};
