import { useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { showMessage } from 'react-native-flash-message';
import styled from 'styled-components/native';
import { formatLength, MAX_VIDEO_SECONDS } from '#rules/media/media';
import { capitalize } from '#rules/text';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import HeaderTabs from '../../components/HeaderTabs';
import IconButton from '../../components/IconButton';
import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import Tag from '../../components/Tag';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { ACCESS_HELP, useCamera } from '../../services/media/camera';
import { whyNotAttached } from '../../services/media/intake';
import { color } from '../../utils/theme';
import Stage, { Controls, Middle } from './Stage';

const Stopwatch = () => {
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const started = Date.now();
    const ticking = setInterval(() => setSeconds(Math.min((Date.now() - started) / 1000, MAX_VIDEO_SECONDS)), 250);
    return () => clearInterval(ticking);
  }, []);
  return <Tag tone="accent" icon="record" label={`${formatLength(seconds)} of ${formatLength(MAX_VIDEO_SECONDS)}`} />;
};

const Obstacle = ({ status, onRetry }) => {
  if (status === 'starting') return <ActivityIndicator size="large" color="white" aria-label="Starting the camera" />;
  if (status === 'absent')
    return <EmptyState icon="camera-off-outline" title="No camera was found" message="Close this, and add a file from the library." />;
  if (status === 'broken') {
    const retry = { label: 'Try again', onPress: onRetry };
    return <EmptyState icon="camera-off-outline" title="The camera did not start" message="Another app may be using it." action={retry} />;
  }
  return (
    <EmptyState
      icon="camera-off-outline"
      title="Camera access is off"
      message={`SIMS uses the camera only for the photos and videos that you attach to a report. ${ACCESS_HELP.advice}`}
      action={{ label: ACCESS_HELP.label, onPress: () => ACCESS_HELP.open(onRetry) }}
    />
  );
};

const Viewfinder = ({ kind, setKind, kinds, room, onCapture, onRetry, onClose }) => {
  const [facing, setFacing] = useState('back');
  const [light, setLight] = useState(false);
  const [doing, setDoing] = useState(null);
  const [taken, setTaken] = useState(0);
  const [error, setError] = useState(null);
  const camera = useCamera({ kind, facing, light });
  const recording = doing === 'recording';

  const keep = async (capture) => {
    setDoing('saving');
    await onCapture(capture);
    if (capture.wasInterrupted) showMessage({ message: 'The recording was interrupted. What was recorded is kept.', type: 'warning' });
    setTaken((count) => count + 1);
    // Photos come in series, so the camera stays open for the next.
    if (kind === 'video' || room === 1) onClose();
  };

  const shoot = async () => {
    setError(null);
    setDoing(kind === 'video' ? 'recording' : 'saving');
    await (kind === 'video' ? camera.record(keep) : camera.takePhoto(keep)).catch((cause) => setError(whyNotAttached(cause)));
    setDoing(null);
  };

  // Leaving in the middle of a recording keeps it.
  const leave = () => (recording ? camera.stopRecording() : !doing && onClose());
  const torch = camera.hasLight && (
    <IconButton
      icon={light ? 'flashlight' : 'flashlight-off'}
      label={light ? 'Turn the light off' : 'Turn the light on'}
      tone="text"
      onPress={() => setLight(!light)}
    />
  );
  const videoLabel = recording ? 'Stop recording' : 'Start recording';
  const shutterLabel = kind === 'photo' ? 'Take the photo' : videoLabel;

  return (
    <Stage title="Camera" heading={recording ? <Stopwatch /> : undefined} actions={torch} closeLabel="Close the camera" onClose={leave}>
      <Middle>
        {camera.preview}
        {camera.status !== 'ready' && <Obstacle status={camera.status} onRetry={onRetry} />}
      </Middle>
      <Controls>
        {Boolean(error) && <Notice tone="danger" message={error} />}
        {kind === 'video' && camera.status === 'ready' && !camera.hasSound && (
          <Notice
            tone="warning"
            icon="microphone-off"
            message="This video will be silent, as microphone access is off."
            action={!doing && { label: ACCESS_HELP.label, onPress: () => ACCESS_HELP.open(onRetry) }}
          />
        )}
        {kinds.length > 1 && (
          <Modes $hidden={Boolean(doing)}>
            <HeaderTabs tabs={kinds.map((value) => ({ value, label: capitalize(value) }))} value={kind} onChange={(next) => doing || setKind(next)} />
          </Modes>
        )}
        <Stack row>
          <Stack grow align="flex-start">
            <IconButton
              icon="camera-flip-outline"
              label="Switch camera"
              tone="text"
              disabled={Boolean(doing)}
              onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
            />
          </Stack>
          <Shutter
            aria-label={shutterLabel}
            disabled={camera.status !== 'ready' || doing === 'saving'}
            onPress={recording ? camera.stopRecording : shoot}>
            <Disc $video={kind === 'video'} $recording={recording} />
          </Shutter>
          <Stack grow align="flex-end">
            {taken > 0 && <Button label="Done" disabled={Boolean(doing)} onPress={onClose} />}
          </Stack>
        </Stack>
        <Text variant="caption" tone="muted" center role="status">
          {doing === 'saving'
            ? 'Saving…'
            : taken > 0
              ? `${taken} saved on this device`
              : kind === 'video'
                ? `Stops by itself at ${formatLength(MAX_VIDEO_SECONDS)}`
                : ' '}
        </Text>
      </Controls>
    </Stage>
  );
};

/** The full-screen camera. `onCapture` keeps each shot or throws; `room` is how many more may be taken. */
const Camera = ({ firstKind, ...props }) => {
  const [kind, setKind] = useState(firstKind);
  const [tries, setTries] = useState(0);
  return <Viewfinder key={tries} kind={kind} setKind={setKind} onRetry={() => setTries(tries + 1)} {...props} />;
};

const Modes = styled.View`
  align-self: center;
  opacity: ${({ $hidden }) => ($hidden ? 0 : 1)};
`;

const Shutter = styled(Touchable)`
  width: 80px;
  height: 80px;
  align-items: center;
  justify-content: center;
  border-width: 4px;
  border-radius: 40px;
  border-color: ${color('onHeader')};
`;

const Disc = styled.View`
  width: ${({ $recording }) => ($recording ? 32 : 64)}px;
  height: ${({ $recording }) => ($recording ? 32 : 64)}px;
  border-radius: ${({ $recording }) => ($recording ? 6 : 32)}px;
  background-color: ${({ theme, $video }) => theme.colors[$video ? 'accent' : 'onHeader']};
`;

export default Camera;
