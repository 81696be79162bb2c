import { useState } from 'react';
import { isAnswered } from '#rules/forms/values';
import Button from '../Button';
import Card from '../Card';
import Field from '../Field';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import Stack from '../Stack';
import Text from '../Text';
import Anchor from './Anchor';

/** A list that grows by a card at a time, such as the persons involved. `renderRow(row, index)` draws what is inside a card. */
const Rows = ({ path, rows, onChange, max, titleOf, addLabel, renderRow, error, ...field }) => {
  const [leaving, setLeaving] = useState(null);
  const remove = (index) => {
    setLeaving(null);
    onChange(rows.filter((_, other) => other !== index));
  };
  return (
    <Field {...field}>
      <Stack gap={10}>
        {rows.map((row, index) => (
          <Card key={index} gap={16} role="group" aria-label={titleOf(index)}>
            <Stack row justify="space-between" style={{ margin: -10, marginLeft: 0 }}>
              <Text bold tone="primary">
                {titleOf(index)}
              </Text>
              <IconButton
                icon="trash-can-outline"
                tone="muted"
                label={`Remove ${titleOf(index)}`}
                onPress={() => (isAnswered(row) ? setLeaving(index) : remove(index))}
              />
            </Stack>
            {renderRow(row, index)}
          </Card>
        ))}
        <Anchor path={path}>
          <Field error={error}>
            {rows.length < max && <Button kind="secondary" icon="plus" label={addLabel} onPress={() => onChange([...rows, {}])} />}
          </Field>
        </Anchor>
      </Stack>
      {leaving !== null && (
        <Sheet
          title={`Remove ${titleOf(leaving)}?`}
          onClose={() => setLeaving(null)}
          footer={<Button kind="danger" label="Remove" onPress={() => remove(leaving)} />}>
          <Text>What you entered there will be lost.</Text>
        </Sheet>
      )}
    </Field>
  );
};

export default Rows;
