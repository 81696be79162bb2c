import { useState } from 'react';
import { pathChoices, readDelivery } from '#rules/inbox/delivery';
import { titleOf } from '#rules/inbox/inbox';
import { MAPPED_PARTS, mappingInput } from '#rules/inbox/inputs';
import { shorten } from '#rules/forms/values';
import { check } from '#rules/input';
import { formatDateTime, toIso } from '#rules/time/clock';
import CheckField from '../../components/CheckField';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { changeEventSource } from '../../recoil/eventSources';
import { useEventPlace } from '../../recoil/events';
import { useSites } from '../../recoil/organization';
import { now } from '../../services/session/clock';
import useForm from '../../utils/useForm';

const EXAMPLES = { events: 'alerts', externalId: 'data.event_id', eventType: 'data.type', occurredAt: 'data.created', siteName: 'data.site.name' };

const optionOf = ({ path, value }) => ({ value: path, label: path, detail: Array.isArray(value) ? 'A list' : shorten(String(value), 80) });

const optionsOf = (choices, chosen) => {
  const options = choices.map(optionOf);
  const isAbsent = chosen && !choices.some(({ path }) => path === chosen);
  if (isAbsent) options.unshift({ value: chosen, label: chosen, detail: 'Not in the last request' });
  return [{ value: '', label: 'Not mapped' }, ...options];
};

const Reading = ({ externalEvent }) => {
  const { place, zone } = useEventPlace(externalEvent);
  const site = externalEvent.siteId ? place : `${place || 'No site'}${place && ' (not one of your sites)'}`;
  const lines = [
    titleOf(externalEvent),
    externalEvent.timeNote ?? formatDateTime(externalEvent.occurredAt, zone),
    site,
    `Id: ${externalEvent.externalId}`,
  ];
  return <Notice tone="primary" title="The last request reads as" message={lines.join('\n')} />;
};

const Preview = ({ sample, mapping }) => {
  const { found, problem } = readDelivery(sample, { mapping, sites: useSites(), now: toIso(now()) });
  if (found.length > 0) return <Reading externalEvent={found[0].event} />;
  return <Notice tone="warning" title="The last request cannot be read yet" message={problem?.message ?? 'It held no events.'} />;
};

/** Edits where a source's payloads hold each part of an event, by picking from the last one that it sent or by typing. */
const MappingSheet = ({ source: { id, mapping: saved, sample }, onClose }) => {
  const [typing, setTyping] = useState(!sample);
  const form = useForm({ schema: mappingInput, initial: saved, onSubmit: (mapping) => changeEventSource(id, { mapping }) });
  const mapping = check(mappingInput, form.values).data ?? {};
  const input = ([part, label]) => {
    const field = { label, ...form.field(part), value: form.values[part] ?? '' };
    if (typing) return <TextField key={part} placeholder={`Such as ${EXAMPLES[part]}`} autoCapitalize="none" autoCorrect={false} {...field} />;
    const options = optionsOf(pathChoices(sample, mapping, part), field.value);
    return (part !== 'events' || options.length > 1) && <SelectField key={part} options={options} {...field} />;
  };
  const message = sample
    ? 'Pick each part from the last request that this source sent. The id and the time together must differ for every event.'
    : 'Type where each part is found, or let the platform send one event first and then pick from it.';
  return (
    <FormSheet title="Mapping" message={message} form={form} onClose={onClose}>
      {Object.entries(MAPPED_PARTS).map(input)}
      {Boolean(sample) && <Preview sample={sample} mapping={mapping} />}
      {Boolean(sample) && <CheckField label="Type the paths myself" value={typing} onChange={setTyping} />}
    </FormSheet>
  );
};

export default MappingSheet;
