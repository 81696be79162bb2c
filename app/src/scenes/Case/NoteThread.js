import styled from 'styled-components/native';
import { formatDateTime } from '#rules/time/clock';
import Button from '../../components/Button';
import Card from '../../components/Card';
import PendingTag from '../../components/PendingTag';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import { useMemberName } from '../../recoil/organization';
import Revised from './Revised';

const Note = ({ note, zone, mark }) => {
  const nameOf = useMemberName();
  return (
    <Stack gap={6}>
      <Stack gap={0}>
        <Stack row wrap gap={6}>
          <Text variant="label">{nameOf(note.authorId)}</Text>
          {Boolean(mark) && <Tag label={mark} tone="info" icon="pencil-outline" />}
          {note.pending && <PendingTag refused={note.refused} />}
        </Stack>
        <Text variant="caption" tone="muted">
          {formatDateTime(note.createdAt, zone)}
        </Text>
      </Stack>
      <Text selectable>{note.text}</Text>
    </Stack>
  );
};

/** A note with its amendments beneath it. */
const NoteThread = ({ thread, zone, onAmend }) => (
  <Card gap={12} testID="note">
    <Note note={thread} zone={zone} mark={thread.amendments.length > 0 && 'Amended below'} />
    {thread.amendments.map((amendment) => (
      <Revised key={amendment.id}>
        <Note note={amendment} zone={zone} mark="Amendment" />
      </Revised>
    ))}
    {!thread.refused && <Amend kind="quiet" label="Amend" onPress={onAmend} />}
  </Card>
);

const Amend = styled(Button)`
  align-self: flex-end;
  margin: -16px -14px -12px 0;
`;

export default NoteThread;
