import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { capitalize, countOf } from '#rules/text';
import { formatAge } from '#rules/time/clock';
import Card from '../../components/Card';
import DateBlock from '../../components/DateBlock';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import List from '../../components/List';
import NewButton from '../../components/NewButton';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { syncDrafts, useDrafts, useSaveProblem, useUnsynced } from '../../recoil/drafts';
import { useSite, useTypes } from '../../recoil/organization';
import { deviceZone } from '../../services/session/clock';
import useNow from '../../utils/useNow';
import DeleteDraft from './DeleteDraft';

const stateOf = (draft, saveProblem, unsynced) => {
  if (saveProblem) return { label: 'not saved', tone: 'danger', icon: 'alert-circle-outline' };
  if (draft.filedAs) return { label: `already submitted as #${draft.filedAs}`, tone: 'warning', icon: 'devices' };
  if (draft.clashes?.length) return { label: 'edited on two devices', tone: 'warning', icon: 'devices' };
  if (draft.restored) return { label: 'kept: edited elsewhere', tone: 'warning', icon: 'devices' };
  if (unsynced === 'changes') return { label: 'on this device only', tone: draft.refusal && 'warning', icon: 'cellphone' };
  return unsynced ? { label: 'attachments to upload', icon: 'cloud-upload-outline' } : { label: 'synced', icon: 'cloud-check-outline' };
};

const DraftRow = ({ draft, now, onOpen, onDelete }) => {
  const { typeId, siteId, media } = draft.content;
  const type = useTypes().find(({ id }) => id === typeId);
  const zone = useSite(siteId)?.timeZone ?? deviceZone();
  const state = stateOf(draft, useSaveProblem(draft.id), useUnsynced(draft));
  const title = draft.content.title?.trim() || type?.name || 'Untitled';
  const facts = [
    title !== type?.name && type?.name,
    `edited ${formatAge(draft.editedAt, now)}`,
    media.length > 0 && countOf(media.length, 'attachment'),
  ];
  return (
    <Card row gap={0} style={{ padding: 0, paddingRight: 4 }} testID="draft-row">
      <Touchable onPress={onOpen} style={{ flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 }}>
        <DateBlock time={draft.editedAt} zone={zone} />
        <Stack grow gap={4} align="flex-start">
          <Text bold numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {capitalize(facts.filter(Boolean).join(' · '))}
          </Text>
          <Tag {...state} />
        </Stack>
      </Touchable>
      <IconButton icon="trash-can-outline" tone="muted" label={`Delete ${title}`} onPress={onDelete} />
    </Card>
  );
};

const Drafts = ({ navigation }) => {
  const drafts = useDrafts();
  const now = useNow();
  const [deleting, setDeleting] = useState(null);
  useFocusEffect(useCallback(() => void syncDrafts(), []));

  return (
    <Screen title="Drafts" subtitle="Not submitted. Only you can see them.">
      <List
        source={{ items: drafts ?? [], loading: !drafts, refresh: () => syncDrafts() }}
        empty={<EmptyState icon="file-edit-outline" title="No drafts" message="A report that you leave unfinished waits here." />}
        renderItem={(draft) => (
          <DraftRow draft={draft} now={now} onOpen={() => navigation.navigate('Report', { id: draft.id })} onDelete={() => setDeleting(draft)} />
        )}
      />
      <NewButton label="Start a report" onPress={() => navigation.navigate('TypePicker')} />
      {deleting && <DeleteDraft draft={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
};

export default Drafts;
