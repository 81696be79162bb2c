import { memo, useState } from 'react';
import { siteOptions } from '#rules/accounts/sites';
import { MAX_PERSONS } from '#rules/cases/content';
import { capitalize } from '#rules/text';
import { inOtherZone } from '#rules/time/wall';
import { SEVERITIES } from '#rules/vocabulary';
import { useSites } from '../../recoil/organization';
import { deviceZone } from '../../services/session/clock';
import ChoiceField from '../ChoiceField';
import DateTimeField from '../DateTimeField';
import Section from '../Section';
import SelectField from '../SelectField';
import Stack from '../Stack';
import TextField from '../TextField';
import Anchor from './Anchor';
import AnswerFields from './AnswerFields';
import PersonInputs from './PersonInputs';
import Rows from './Rows';
import useStableCallback from './useStableCallback';

const SEVERITY_OPTIONS = SEVERITIES.map((severity) => ({ value: severity, label: capitalize(severity) }));

const Part = memo(({ as: Input, name, onSet, ...input }) => (
  <Anchor path={name}>
    <Input onChange={(value) => onSet(name, value)} {...input} />
  </Anchor>
));

const SiteField = (input) => <SelectField options={siteOptions(useSites(), input.value)} {...input} />;

const Persons = ({ persons, onChange, errors }) => (
  <Rows
    path="persons"
    rows={persons}
    max={MAX_PERSONS}
    error={errors.persons}
    titleOf={(index) => `Person ${index + 1}`}
    addLabel="Add a person"
    onChange={onChange}
    renderRow={(person, index) => (
      <PersonInputs
        required
        path={`persons.${index}`}
        value={person}
        errors={errors}
        onChange={(next) => onChange(persons.map((other, at) => (at === index ? next : other)))}
      />
    )}
  />
);

/**
 * Everything a report says. Severity and site come first, since questions may depend on them, and the title last, since it can be
 * suggested from the rest. `children` go before the title. The site is asked only where there is a choice.
 * For a filed case, `reportedSeverity` is the one that its questions depend on. With `hasExactTime`, a machine gave the first time.
 */
const ReportFields = ({ type, content, onChange, errors: given, reportedSeverity, hasExactTime, children }) => {
  const errors = given ?? {};
  const sites = useSites();
  const site = sites.find(({ id }) => id === content.siteId);
  const severity = content.severity ?? type.defaultSeverity;
  const zoneOf = (siteId) => sites.find(({ id }) => id === siteId)?.timeZone ?? deviceZone();
  const [exactTime] = useState(hasExactTime && content.occurredAt);
  const timeAt = (siteId) => (content.occurredAt === exactTime ? exactTime : inOtherZone(content.occurredAt, zoneOf(content.siteId), zoneOf(siteId)));
  const onSet = useStableCallback((name, value) => onChange({ ...content, [name]: value, ...(name === 'siteId' && { occurredAt: timeAt(value) }) }));
  const part = (name) => ({ name, onSet, value: content[name], error: errors[name] });

  return (
    <Stack gap={28}>
      <Stack gap={20}>
        <Part as={ChoiceField} label="Severity" options={SEVERITY_OPTIONS} {...part('severity')} value={severity} />
        {(siteOptions(sites, content.siteId).length > 1 || !site || Boolean(errors.siteId)) && (
          <Part as={SiteField} label="Site" {...part('siteId')} />
        )}
        <AnswerFields
          fields={type.fields}
          answers={content.answers}
          errors={errors}
          context={{ severity: reportedSeverity ?? severity, siteId: content.siteId }}
          onChange={(answers) => onSet('answers', answers)}
        />
      </Stack>
      <Section title="Where and when" gap={16}>
        <Part as={TextField} label="Location" help={site && `Building, floor or door at ${site.name}.`} {...part('location')} />
        <Part as={DateTimeField} label="Occurred at" zone={zoneOf(content.siteId)} {...part('occurredAt')} />
      </Section>
      <Section title="Persons involved">
        <Persons persons={content.persons ?? []} errors={errors} onChange={(persons) => onSet('persons', persons)} />
      </Section>
      {children}
      <Part as={TextField} label="Title" help="What colleagues see in the list." {...part('title')} />
    </Stack>
  );
};

export default ReportFields;
