import { compileForm } from '#rules/forms/compile';
import { answerRows, rowTitle } from '#rules/forms/format';
import { isAnswered, own } from '#rules/forms/values';
import Card from '../../components/Card';
import LabelledValue from '../../components/LabelledValue';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Entry from './Entry';

// An answer that a correction took away still shows, so that its original can be read.
const hasContent = (field, incident) =>
  field.kind === 'section'
    ? (field.fields ?? []).some((inner) => hasContent(inner, incident))
    : isAnswered(own(incident.answers, field.key)) || Boolean(incident.revisions[`answers.${field.key}`]?.corrected);

const repeatCards = (field, { type, incident }) => {
  const rows = answerRows(compileForm(type.fields), { [field.key]: own(incident.answers, field.key) });
  return own(incident.answers, field.key)?.map((_entry, index) => (
    <Card key={index} gap={12}>
      <Text variant="label">{rowTitle(field, index)}</Text>
      {rows
        .filter(({ path }) => path.startsWith(`${field.key}.${index}.`))
        .map(({ path, label, text }) => (
          <LabelledValue key={path} label={label} value={text} />
        ))}
    </Card>
  ));
};

const answersTo = (fields, file) =>
  fields
    .filter((field) => hasContent(field, file.incident))
    .map((field) =>
      field.kind === 'section' ? (
        <Stack key={field.key} gap={16}>
          <Text variant="label" role="heading">
            {field.label}
          </Text>
          {answersTo(field.fields, file)}
        </Stack>
      ) : (
        <Entry key={field.key} file={file} path={`answers.${field.key}`}>
          {field.kind === 'repeat' && repeatCards(field, file)}
        </Entry>
      )
    );

const ReportAnswers = ({ file }) => {
  const answers = answersTo(file.type.fields, file);
  return (
    answers.length > 0 && (
      <Section title="Answers" gap={16}>
        {answers}
      </Section>
    )
  );
};

export default ReportAnswers;
