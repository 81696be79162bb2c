import { useMemo, useState } from 'react';
import { noteInput } from '#rules/cases/notes';
import { threadsOf } from '#rules/cases/threads';
import { parse } from '#rules/input';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import FormSheet from '../../components/FormSheet';
import List from '../../components/List';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { addNote, useNotes } from '../../recoil/incidents';
import { useUnsent } from '../../recoil/unsent';
import useForm from '../../utils/useForm';
import NoteThread from './NoteThread';

const AT_REST = { minHeight: 52, height: 52 };

const NewNote = ({ caseContext }) => {
  const [text, setText] = useUnsent(`note/${caseContext.incident.id}`);
  // The box empties at once, since the note shows below it at once. A refusal brings the text back.
  const form = useForm({
    onSubmit: async () => {
      const note = parse(noteInput, { text });
      setText(null);
      await addNote(caseContext, note).catch((problem) => {
        setText(text);
        throw problem;
      });
    },
  });
  return (
    <Stack>
      <TextField
        aria-label="New note"
        placeholder="Add a note"
        multiline
        style={!text && AT_REST}
        readOnly={form.busy}
        value={text}
        error={form.error}
        onChange={(typed) => setText(typed || null)}
      />
      {Boolean(text) && (
        <Stack row gap={12}>
          <Stack grow>
            <Text variant="caption" tone="muted">
              A note can be amended, but never removed.
            </Text>
          </Stack>
          <Button label="Add note" onPress={form.submit} />
        </Stack>
      )}
    </Stack>
  );
};

const AmendSheet = ({ caseContext, note, onClose }) => {
  const form = useForm({ schema: noteInput, onSubmit: ({ text }) => addNote(caseContext, { text, amendsId: note.id }) });
  return (
    <FormSheet title="Amend a note" form={form} submitLabel="Add amendment" onClose={onClose}>
      <Text tone="muted" numberOfLines={3}>{`“${note.text}”`}</Text>
      <TextField label="Amendment" help="The note stays as it is, and this is shown beneath it." multiline autoFocus {...form.field('text')} />
    </FormSheet>
  );
};

const NotesTab = ({ caseContext }) => {
  const source = useNotes(caseContext.incident.id);
  const threads = useMemo(() => threadsOf(source.items), [source.items]);
  const [amending, setAmending] = useState(null);
  return (
    <>
      <List
        source={{ ...source, items: threads }}
        header={<NewNote caseContext={caseContext} />}
        empty={<EmptyState icon="note-text-outline" title="No notes yet" message="Write down who you spoke to and what you found." />}
        renderItem={(thread) => <NoteThread thread={thread} zone={caseContext.site.timeZone} onAmend={() => setAmending(thread)} />}
      />
      {amending && <AmendSheet caseContext={caseContext} note={amending} onClose={() => setAmending(null)} />}
    </>
  );
};

export default NotesTab;
