import { removedRows } from '#rules/cases/revisions';
import { idsAt, valueAt } from '#rules/cases/rows';
import { isAnswered } from '#rules/forms/values';
import { describeOriginal, rowFieldsOf, rowTitleAt } from '#rules/history/entries';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Entry from './Entry';
import { useEntryContext } from './useEntryWords';

const RowCard = ({ title, mark, children }) => (
  <Card gap={12} role="group" aria-label={title}>
    <Stack row wrap>
      <Text variant="label">{title}</Text>
      {Boolean(mark) && <Tag label={mark} tone="info" icon="pencil-outline" />}
    </Stack>
    {children}
  </Card>
);

/** One row of a list with each of its values. A value that a correction took away still shows, so that its original can be read. */
export const RowValues = ({ caseContext, list, path }) => {
  const { incident, type } = caseContext;
  const revision = incident.revisions[path];
  const paths = rowFieldsOf(list, type).map(({ key }) => `${path}.${key}`);
  return (
    <RowCard title={rowTitleAt(path, type, incident)} mark={revision?.corrected && `${revision.original ? 'Put back' : 'Added'} by a correction`}>
      {paths
        .filter((inner) => isAnswered(valueAt(incident, inner)) || incident.revisions[inner]?.corrected)
        .map((inner) => (
          <Entry key={inner} caseContext={caseContext} path={inner} />
        ))}
    </RowCard>
  );
};

/** A list's rows, each drawn by `Row`, and then those that corrections removed. */
const ReportRows = ({ caseContext, list, Row = RowValues }) => {
  const { incident, type } = caseContext;
  const context = useEntryContext(caseContext);
  return (
    <Stack>
      {idsAt(incident, list).map((id) => (
        <Row key={id} caseContext={caseContext} list={list} path={`${list}.${id}`} />
      ))}
      {removedRows(incident, list).map(({ path }) => (
        <RowCard key={path} title={rowTitleAt(path, type)} mark="Removed by a correction">
          <Text tone="muted" selectable>
            {describeOriginal(incident, path, context).text}
          </Text>
        </RowCard>
      ))}
    </Stack>
  );
};

export default ReportRows;
