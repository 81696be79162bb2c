import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useForm from '../../utils/useForm';

const ON_THE_OTHER_DEVICE = 'The device that has it will delete it too, and that may be the only copy.';

/** Removes an attachment that is not on the record, after asking: it may be the only copy. */
const RemoveButton = ({ item, onRemove, kind = 'danger' }) => {
  const [asking, setAsking] = useState(false);
  const form = useForm({ onSubmit: onRemove });
  if (!asking) return <Button kind={kind} icon="trash-can-outline" label="Remove" onPress={() => setAsking(true)} />;
  return (
    <Stack>
      <Text bold>{`Remove this ${item.kind}? ${item.absent ? ON_THE_OTHER_DEVICE : 'If it was taken in this app, there is no other copy.'}`}</Text>
      {Boolean(form.error) && <Notice tone="danger" message={form.error} />}
      <Stack row>
        <Button grow kind="danger" label={`Remove ${item.kind}`} busy={form.busy} onPress={form.submit} />
        <Button grow kind="secondary" label="Keep it" onPress={() => setAsking(false)} />
      </Stack>
    </Stack>
  );
};

export default RemoveButton;
