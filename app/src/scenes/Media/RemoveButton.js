import { useState } from 'react';
import Button from '../../components/Button';
import FormSheet from '../../components/FormSheet';
import useForm from '../../utils/useForm';

/** Removes an attachment that has not reached the server, after asking: it may be the only copy. */
const RemoveButton = ({ item, onRemove, ...button }) => {
  const [asking, setAsking] = useState(false);
  const form = useForm({ onSubmit: onRemove });
  const message = item.absent ? 'It is left out of this report.' : 'It has not been uploaded. If it was taken in this app, there is no other copy.';
  return (
    <>
      <Button kind="danger" icon="trash-can-outline" label="Remove" onPress={() => setAsking(true)} {...button} />
      {asking && (
        <FormSheet
          danger
          title={`Remove this ${item.kind}?`}
          message={message}
          submitLabel={`Remove ${item.kind}`}
          form={form}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default RemoveButton;
