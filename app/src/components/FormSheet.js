import { useState } from 'react';
import { countOf } from '#rules/text';
import Button from './Button';
import Notice from './Notice';
import Sheet from './Sheet';
import Stack from './Stack';
import Text from './Text';

/** A short form, from `useForm`, in a Sheet. It asks before throwing typed text away. With no fields it is a plain confirmation. */
const FormSheet = ({ title, message, form, submitLabel = 'Save', danger, onClose, children }) => {
  const [asking, setAsking] = useState(false);
  const footer = asking ? (
    <Stack>
      <Text bold>Throw away what you entered?</Text>
      <Stack row>
        <Button grow kind="secondary" label="Keep editing" onPress={() => setAsking(false)} />
        <Button grow kind="danger" label="Throw away" onPress={onClose} />
      </Stack>
    </Stack>
  ) : (
    <Stack>
      {Boolean(form.error) && <Notice tone="danger" message={form.error} />}
      {/* The field at fault may be scrolled out of sight. */}
      {form.wrongFields > 0 && (
        <Text variant="caption" tone="danger" bold center>{`${countOf(form.wrongFields, 'entry', 'entries')} to put right`}</Text>
      )}
      <Button kind={danger ? 'danger' : 'primary'} label={submitLabel} busy={form.busy} onPress={async () => (await form.submit()) && onClose()} />
    </Stack>
  );
  return (
    <Sheet title={title} holdsInput={form.dirty} onClose={() => (form.dirty ? setAsking(true) : onClose())} footer={footer}>
      {Boolean(message) && <Text>{message}</Text>}
      {children}
    </Sheet>
  );
};

export default FormSheet;
