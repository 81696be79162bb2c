import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission, useMicrophonePermission, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import { MAX_VIDEO_SECONDS } from '#rules/media/media';
import { hasBytes } from './files';
import { VIDEO_BIT_RATE } from './quality';

/** How a denied permission is granted after all: what to say, and the button that leads there. */
export const ACCESS_HELP = { advice: 'Allow it in the settings, then come back.', label: 'Open settings', open: () => Linking.openSettings() };

// Android shows one permission dialog at a time, and reports a first refusal as still undecided.
const useAccess = (kind) => {
  const camera = useCameraPermission();
  const microphone = useMicrophonePermission();
  const [asked, setAsked] = useState(false);
  const { requestPermission: askForCamera } = camera;
  const { requestPermission: askForMicrophone } = microphone;
  useEffect(() => {
    askForCamera()
      .then((granted) => granted && kind === 'video' && askForMicrophone())
      .finally(() => setAsked(true));
  }, [askForCamera, askForMicrophone, kind]);
  return { asked, granted: camera.hasPermission, hasSound: microphone.hasPermission };
};

const useInForeground = () => {
  const [shown, setShown] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setShown(state !== 'background'));
    return () => subscription.remove();
  }, []);
  return shown;
};

/**
 * The camera, for one `kind`. `status` is starting, ready, denied, absent or broken; render `preview` whatever it is.
 * `takePhoto(keep)` and `record(keep)` hand `keep` the capture. A recording ends on `stopRecording`, or by itself at the limit.
 */
export const useCamera = ({ kind, facing, light }) => {
  const { asked, granted, hasSound } = useAccess(kind);
  const device = useCameraDevice(facing);
  const isActive = useInForeground();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg', quality: 0.85 });
  const videoOutput = useVideoOutput({ enableAudio: hasSound, fileType: 'mp4', targetBitRate: VIDEO_BIT_RATE });
  const recorder = useRef(null);
  const [running, setRunning] = useState('starting');

  // The screen's own timeout would cut a recording short.
  useKeepAwake();

  const takePhoto = async (keep) => {
    const photo = await photoOutput.capturePhoto({}, {});
    try {
      // Decoding the Photo, and not its file, turns it upright.
      await keep({ kind: 'photo', file: await photo.saveToTemporaryFileAsync(), decode: () => photo.toImageAsync() });
    } finally {
      photo.dispose();
    }
  };

  const record = async (keep) => {
    // An iPhone would choose HEVC, which many browsers cannot play. Android lists no codecs, and records H.264.
    if (videoOutput.getSupportedVideoCodecs().includes('h264')) await videoOutput.setOutputSettings({ codec: 'h264' });
    recorder.current = await videoOutput.createRecorder({ maxDuration: MAX_VIDEO_SECONDS });
    const { filePath: file } = recorder.current;
    const error = await new Promise((resolve) => recorder.current.startRecording(() => resolve(), resolve).catch(resolve));
    // On iOS a lock, a call or another app ends a recording with an error, although its file is whole.
    if (error && !(await hasBytes(file))) throw error;
    await keep({ kind: 'video', file, wasInterrupted: Boolean(error) });
  };

  const stopRecording = async () => {
    if (recorder.current?.isRecording) await recorder.current.stopRecording();
  };

  const obstacle = !asked ? 'starting' : !granted ? 'denied' : !device ? 'absent' : null;
  const preview = !obstacle && (
    <Camera
      style={StyleSheet.absoluteFill}
      resizeMode="contain"
      device={device}
      isActive={isActive}
      outputs={[kind === 'photo' ? photoOutput : videoOutput]}
      torchMode={device.hasTorch && running === 'ready' ? (light ? 'on' : 'off') : undefined}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setRunning('ready')}
      onError={() => setRunning((was) => (was === 'ready' ? was : 'broken'))}
    />
  );
  return { status: obstacle ?? running, preview, hasLight: Boolean(device?.hasTorch), hasSound, takePhoto, record, stopRecording };
};
