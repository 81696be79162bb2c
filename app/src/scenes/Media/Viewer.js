import { useCallback, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { mediaTitle } from '#rules/media/media';
import { canOpenMedia } from '#rules/access/cases';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import LoadState from '../../components/LoadState';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useMediaSource } from '../../recoil/media';
import { useMember } from '../../recoil/session';
import Stage, { Controls, Middle } from './Stage';
import VideoPlayer from './VideoPlayer';
import ZoomablePhoto from './ZoomablePhoto';

const whyAbsent = ({ uploadState }) => {
  if (uploadState === 'failed')
    return 'The server refused this file, or it was removed from its device before it was uploaded. Its hash stays on the record.';
  if (uploadState === 'pending') return 'Its hash is on the record. The file follows once the phone that has it is online.';
  return 'It is on the device where it was attached.';
};

const Content = ({ item, name }) => {
  const { source, loading, progress, error, refresh } = useMediaSource(item, 'full');
  const [broken, setBroken] = useState(null);
  const fail = useCallback(() => setBroken(source), [source]);
  if (error) return <LoadState source={{ error, refresh }} />;
  if (loading) {
    return (
      <Stack align="center">
        <ActivityIndicator size="large" color="white" aria-label="Loading" />
        {progress > 0 && <Text tone="muted">{`${Math.floor(progress * 100)}%`}</Text>}
      </Stack>
    );
  }
  if (!source) return <EmptyState icon="cloud-clock-outline" title="The file is not here" message={whyAbsent(item)} />;
  if (source === broken) {
    const message =
      item.uploadState === 'uploaded'
        ? 'The file is stored unchanged. Download it to open it in another app.'
        : 'It is saved, and is uploaded unchanged.';
    const retry = { label: 'Try again', onPress: refresh };
    return <EmptyState icon="file-question-outline" title={`This device cannot show this ${item.kind}`} message={message} action={retry} />;
  }
  if (item.kind === 'photo') return <ZoomablePhoto source={source} label={name} onError={fail} />;
  return <VideoPlayer source={source} onRenew={refresh} onError={fail} />;
};

// Even a director is asked first, since someone may be looking over their shoulder.
const Sealed = ({ item, children }) => {
  const member = useMember();
  const [opened, setOpened] = useState(false);
  if (opened) return children;
  return (
    <Stack align="center" gap={0}>
      <EmptyState icon="lock-outline" title={`This ${item.kind} is sealed`} message="Only directors can open it." />
      {canOpenMedia(item, member) && <Button kind="secondary" label="Open it" onPress={() => setOpened(true)} />}
    </Stack>
  );
};

/** One of `items`, full screen. `onOpen` gets the id to show next, or null to close. */
const Viewer = ({ items, index, details, onOpen }) => {
  const item = items[index];
  const name = mediaTitle(item, index);
  const step = (by, icon, label) => (
    <IconButton icon={icon} label={label} tone="text" disabled={!items[index + by]} onPress={() => onOpen(items[index + by].id)} />
  );
  const steps = items.length > 1 && (
    <Stack row gap={0}>
      {step(-1, 'chevron-left', 'Previous')}
      {step(1, 'chevron-right', 'Next')}
    </Stack>
  );
  const content = <Content item={item} name={name} />;
  return (
    <Stage title={`${name} of ${items.length}`} actions={steps} closeLabel="Close the viewer" onClose={() => onOpen(null)}>
      <Middle key={item.id}>{item.sealedAt ? <Sealed item={item}>{content}</Sealed> : content}</Middle>
      <Controls key={`details ${item.id}`}>{details(item, name)}</Controls>
    </Stage>
  );
};

export default Viewer;
