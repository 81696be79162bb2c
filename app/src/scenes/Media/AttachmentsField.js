import { useEffect, useRef, useState } from 'react';
import { showMessage } from 'react-native-flash-message';
import styled from 'styled-components/native';
import { formatSize, MAX_MEDIA, MEDIA_KINDS } from '#rules/media/media';
import { countOf } from '#rules/text';
import Field from '../../components/Field';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import Icon from '../../icons/Icon';
import { discardAttachments } from '../../recoil/uploads';
import { ACCESS_HELP } from '../../services/media/camera';
import { takeIn, whyNotAttached } from '../../services/media/intake';
import { pickFromLibrary } from '../../services/media/library';
import { color } from '../../utils/theme';
import Camera from './Camera';
import Gallery from './Gallery';
import RemoveButton from './RemoveButton';

const SHOOT = { photo: { icon: 'camera-outline', label: 'Take photo' }, video: { icon: 'video-outline', label: 'Record video' } };

const LIBRARY_DENIED = {
  title: 'Photo access is off',
  message: `SIMS reads only the photos and videos that you choose. ${ACCESS_HELP.advice}`,
  action: { label: ACCESS_HELP.label, onPress: ACCESS_HELP.open },
};

const whereIs = ({ absent, uploadState }) => {
  if (absent) return 'on another device';
  return uploadState === 'uploaded' ? 'saved with the draft' : 'saved on this device';
};

const Way = ({ icon, label, ...props }) => (
  <WayShape {...props}>
    <Icon name={icon} tone="primary" size={26} />
    <Text variant="caption" tone="primary" bold center>
      {label}
    </Text>
  </WayShape>
);

/**
 * Photos and videos for a form. `value` lists them as a report announces them; their files are already kept on this device.
 * `onBusy` is told while files are being kept, so that the form is not submitted without them. An owner whose list outlives the screen
 * gives `onAdd` and `onRemove` in place of `onChange`, and `busy` while files that were chosen earlier are being kept.
 */
const AttachmentsField = ({
  value,
  onChange,
  onAdd,
  onRemove,
  onBusy,
  busy,
  label = 'Photos and videos',
  max = MAX_MEDIA,
  kinds = MEDIA_KINDS,
  help,
  required,
  error,
  testID,
  children,
}) => {
  const list = value ?? [];
  const [shooting, setShooting] = useState(null);
  const [batches, setBatches] = useState(0);
  const [notice, setNotice] = useState(null);
  const room = max - list.length;
  const saving = busy || batches > 0;

  // Keeping a file takes a while, and the form may change meanwhile.
  const latest = useRef();
  latest.current = { list, onChange };
  const change = async (next) => {
    latest.current.list = next;
    await latest.current.onChange(next);
  };

  const isShown = useRef(true);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  const add = async (capture) => {
    const item = await takeIn(capture);
    await (onAdd ? onAdd(item) : change([...latest.current.list, item])).catch(async (cause) => {
      await discardAttachments([item]).catch(() => {});
      throw cause;
    });
  };

  const remove = async (item) => {
    if (onRemove) return onRemove(item);
    await change(latest.current.list.filter(({ id }) => id !== item.id));
    await discardAttachments([item]);
  };

  const whileBusy = async (action) => {
    setBatches((count) => count + 1);
    onBusy?.(true);
    try {
      await action();
    } finally {
      setBatches((count) => count - 1);
      onBusy?.(false);
    }
  };

  const addAll = async (captures) => {
    const reasons = [];
    for (const capture of captures) {
      if (latest.current.list.length >= max) reasons.push(`There is no room for more than ${max}.`);
      else if (capture.kind && !kinds.includes(capture.kind)) reasons.push(`Choose a ${kinds[0]}.`);
      else await add(capture).catch((cause) => reasons.push(whyNotAttached(cause)));
    }
    if (reasons.length === 0) return;
    const [title, message] = [`${countOf(reasons.length, 'file was', 'files were')} not added`, [...new Set(reasons)].join('\n')];
    if (isShown.current) setNotice({ title, message });
    else showMessage({ message: title, description: message, type: 'danger', duration: 7000 });
  };

  const choose = () => {
    setNotice(null);
    pickFromLibrary({ kinds, limit: room }).then(
      (captures) => whileBusy(() => addAll(captures)),
      ({ code, message }) => setNotice(code === 'refused' ? LIBRARY_DENIED : { message })
    );
  };

  const details = (item) => (
    <Stack>
      <Text tone="muted">{`${formatSize(item.sizeBytes)}, ${whereIs(item)}`}</Text>
      <RemoveButton item={item} onRemove={() => remove(item)} />
    </Stack>
  );

  return (
    <Field label={label} help={help} required={required} error={error} testID={testID}>
      <Stack gap={12}>
        {list.length > 0 && <Gallery items={list} details={details} />}
        {children}
        {notice && <Notice tone="danger" {...notice} />}
        {saving && <Notice icon="content-save-outline" message="Saving on this device…" />}
        {room > 0 ? (
          <Stack row align="stretch">
            {kinds.map((kind) => (
              <Way key={kind} {...SHOOT[kind]} disabled={saving} onPress={() => setShooting(kind)} />
            ))}
            <Way icon="image-multiple-outline" label="From library" disabled={saving} onPress={choose} />
          </Stack>
        ) : (
          max > 1 && <Text tone="muted">There is no room for more.</Text>
        )}
      </Stack>
      {shooting && (
        <Camera
          firstKind={shooting}
          kinds={kinds}
          room={room}
          onCapture={(capture) => whileBusy(() => add(capture))}
          onClose={() => setShooting(null)}
        />
      )}
    </Field>
  );
};

const WayShape = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 72px;
  padding: 8px 4px;
  border-radius: 16px;
  background-color: ${color('primarySoft')};
`;

export default AttachmentsField;
