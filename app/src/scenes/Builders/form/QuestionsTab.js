import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { depthOf, shiftField } from '#rules/editing/fields';
import { holdsFields } from '#rules/forms/kinds/index';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import List from '../../../components/List';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Bullets from '../Bullets';
import ListHeading from '../ListHeading';
import FieldRow, { Indent } from './FieldRow';

// A section or repeat ends with a row for adding to it.
const rowsOf = (nodes, parent = null) =>
  nodes
    .filter((node) => node.parent === parent)
    .flatMap((node) => {
      const id = `${node.repeat?.key}.${node.key}`;
      return [{ id, node }, ...(holdsFields(node.field) ? [...rowsOf(nodes, node), { id: `${id}.`, addTo: node }] : [])];
    });

const QuestionsTab = ({ builder, onAddInside }) => {
  const navigation = useNavigation();
  const [reordering, setReordering] = useState(false);
  const { nodes } = builder.form;
  const rows = rowsOf(nodes);

  const list = useRef(null);
  const known = useRef(rows);
  useEffect(() => {
    const ids = new Set(known.current.map(({ id }) => id));
    const index = rows.length > ids.size ? rows.findIndex(({ id }) => !ids.has(id)) : -1;
    known.current = rows;
    if (index > 0) list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  const renderRow = ({ node, addTo }) =>
    addTo ? (
      <Indent $depth={depthOf(addTo) + 1}>
        <Stack row>
          <Button kind="quiet" icon="plus" label={`Add to ${addTo.field.label}`} onPress={() => onAddInside(addTo)} />
        </Stack>
      </Indent>
    ) : (
      <FieldRow
        builder={builder}
        node={node}
        onOpen={() => navigation.push('FieldEditor', { id: builder.id, at: node.at })}
        onShift={reordering ? (steps) => builder.edit((type) => shiftField(type, node.at, steps)) : undefined}
      />
    );

  const header = (
    <Stack>
      {builder.notes?.length > 0 && (
        <Notice tone="warning" title="From the import">
          <Bullets items={builder.notes} />
        </Notice>
      )}
      {Boolean(builder.problems.fields) && <Notice tone="danger" message={builder.problems.fields} />}
      {nodes.length > 0 && <ListHeading title="Questions" count={nodes.length} reordering={reordering} onReorder={setReordering} />}
    </Stack>
  );
  const empty = (
    <EmptyState
      icon="format-list-checks"
      title="No questions yet"
      message="Every report already asks for a title, severity, place, time, persons and photos. Add what else your form asks."
    />
  );
  return <List ref={list} source={{ items: rows }} renderItem={renderRow} header={header} empty={empty} />;
};

export default QuestionsTab;
