import { removedRows } from '#rules/cases/revisions';
import { kindOf } from '#rules/forms/kinds/index';
import { isAnswered, own } from '#rules/forms/values';
import Section from '../../components/Section';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Entry from './Entry';
import ReportRows from './ReportRows';

// An answer that a correction took away still shows, so that its original can be read.
const hasContent = (field, incident) => {
  const { key, fields } = field;
  const { isSection, isRepeat } = kindOf(field);
  if (isSection) return (fields ?? []).some((inner) => hasContent(inner, incident));
  if (isAnswered(own(incident.answers, key))) return true;
  return isRepeat ? removedRows(incident, `answers.${key}`).length > 0 : Boolean(incident.revisions[`answers.${key}`]?.corrected);
};

const answersTo = (fields, caseContext) =>
  fields
    .filter((field) => hasContent(field, caseContext.incident))
    .map((field) => {
      const { key, label, fields: inner } = field;
      const { isSection, isRepeat } = kindOf(field);
      if (isRepeat) return <ReportRows key={key} caseContext={caseContext} list={`answers.${key}`} />;
      if (!isSection) return <Entry key={key} caseContext={caseContext} path={`answers.${key}`} />;
      return (
        <Stack key={key} gap={16}>
          <Text variant="label" role="heading">
            {label}
          </Text>
          {answersTo(inner, caseContext)}
        </Stack>
      );
    });

const ReportAnswers = ({ caseContext }) => {
  const answers = answersTo(caseContext.type.fields, caseContext);
  return (
    answers.length > 0 && (
      <Section title="Answers" gap={16}>
        {answers}
      </Section>
    )
  );
};

export default ReportAnswers;
