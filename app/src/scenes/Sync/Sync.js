import { useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import styled from 'styled-components/native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import List from '../../components/List';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { syncAndWait, useQueued, useReachable } from '../../recoil/outbox';
import { useUploads } from '../../recoil/uploads';
import { heldIds } from '../../services/sync/writesByCase';
import UploadRows from '../Media/UploadRows';
import DiscardWrite from './DiscardWrite';
import EditWrite from './EditWrite';
import { needsAttention, useSyncStatus } from './status';
import WriteRow from './WriteRow';
import WriteSheet from './WriteSheet';

const SHEETS = { read: WriteSheet, edit: EditWrite, discard: DiscardWrite };

const under = (heading, writes) => (writes.length > 0 ? [{ id: heading, heading }, ...writes] : []);

const Sync = ({ navigation }) => {
  const writes = useQueued();
  const uploads = useUploads();
  const reachable = useReachable();
  const { isSending, ...status } = useSyncStatus() ?? {};
  const [open, setOpen] = useState({});
  const [busy, setBusy] = useState(false);
  const held = heldIds(writes);
  const items = [
    ...under('Needs your attention', writes.filter(needsAttention)),
    ...under(
      'Waiting to be sent',
      writes.filter((write) => !needsAttention(write))
    ),
    ...under('Photos and videos', uploads.length > 0 ? [{ id: 'uploads' }] : []),
  ];

  const sync = async () => {
    setBusy(true);
    if (!(await syncAndWait())) showMessage({ message: 'The server still cannot be reached. Your work is safe on this device.', type: 'warning' });
    setBusy(false);
  };
  const show = (sheet, { id, kind }) => (sheet === 'edit' && kind === 'submit' ? navigation.navigate('Report', { id }) : setOpen({ sheet, id }));
  const shown = writes.find(({ id }) => id === open.id);
  const OpenSheet = shown && SHEETS[open.sheet];

  const renderItem = (item) => {
    if (item.heading) return <Heading variant="heading">{item.heading}</Heading>;
    if (item.kind) return <WriteRow write={item} isHeld={held.has(item.id)} onShow={(sheet) => show(sheet, item)} />;
    return (
      <Stack gap={10}>
        <UploadRows />
      </Stack>
    );
  };
  const allSent = reachable
    ? 'Nothing is waiting on this device.'
    : 'You are offline. Carry on working: what you enter is saved on this device and sent later.';

  return (
    <Screen title="Sync" footer={items.length > 0 && <Button icon="sync" label="Sync now" busy={busy} onPress={sync} />}>
      <List
        source={{ items, refresh: sync }}
        header={status.title && <Notice {...status} />}
        renderItem={renderItem}
        getItemType={({ heading, kind }) => (heading ? 'heading' : kind ? 'write' : 'uploads')}
        empty={<EmptyState icon="cloud-check-outline" title="Everything is sent" message={allSent} />}
      />
      {OpenSheet && <OpenSheet write={shown} onClose={() => setOpen({})} onShow={(sheet) => show(sheet, shown)} />}
    </Screen>
  );
};

const Heading = styled(Text)`
  padding-top: 8px;
`;

export default Sync;
