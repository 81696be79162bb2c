import { useEffect, useRef, useState } from 'react';
import { MAX_VIDEO_SECONDS } from '#rules/media/media';
import { encodePicture } from './pictures';
import { VIDEO_BIT_RATE } from './quality';

// A page cannot open the browser's settings, so its button asks again.
export const ACCESS_HELP = {
  advice: 'Allow it from the icon beside this page’s address, then try again.',
  label: 'Try again',
  open: (retry) => retry(),
};

const STATUS_OF_ERROR = { NotAllowedError: 'denied', NotFoundError: 'absent' };
const RECORDING_TYPES = ['video/webm;codecs=vp8,opus', 'video/mp4'];
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' };

const openStream = (kind, facing) => {
  const video = { facingMode: facing === 'back' ? 'environment' : 'user', width: { ideal: kind === 'photo' ? 4096 : 1280 } };
  const silent = () => navigator.mediaDevices.getUserMedia({ video });
  return kind === 'photo' ? silent() : navigator.mediaDevices.getUserMedia({ video, audio: true }).catch(silent);
};

const closeStream = (stream) => stream?.getTracks().forEach((track) => track.stop());

export const useCamera = ({ kind, facing, light }) => {
  const view = useRef(null);
  const recorder = useRef(null);
  const [stream, setStream] = useState(null);
  const [status, setStatus] = useState('starting');
  const [track] = stream?.getVideoTracks() ?? [];
  const hasLight = Boolean(track?.getCapabilities().torch);

  useEffect(() => {
    let wanted = true;
    setStatus('starting');
    const opening = openStream(kind, facing).catch((error) => void (wanted && setStatus(STATUS_OF_ERROR[error.name] ?? 'broken')));
    opening.then((opened) => wanted && opened && setStream((view.current.srcObject = opened)));
    return () => {
      wanted = false;
      opening.then(closeStream);
    };
  }, [kind, facing]);

  useEffect(() => {
    if (hasLight && track.readyState === 'live') track.applyConstraints({ advanced: [{ torch: light }] });
  }, [hasLight, light, track]);

  const takePhoto = async (keep) => {
    const { videoWidth: width, videoHeight: height } = view.current;
    await keep({ kind: 'photo', file: await encodePicture(view.current, { width, height }, 90) });
  };

  const stopRecording = async () => recorder.current?.stop();

  const record = async (keep) => {
    const types = stream.getAudioTracks().length ? RECORDING_TYPES : RECORDING_TYPES.map((type) => type.replace(',opus', ''));
    recorder.current = new MediaRecorder(stream, { mimeType: types.find(MediaRecorder.isTypeSupported), videoBitsPerSecond: VIDEO_BIT_RATE });
    const limit = setTimeout(stopRecording, MAX_VIDEO_SECONDS * 1000);
    // A hidden page's timers run late, which would carry the recording past its limit.
    document.addEventListener('visibilitychange', stopRecording);
    try {
      const { data } = await new Promise((resolve) => Object.assign(recorder.current, { ondataavailable: resolve }).start());
      await keep({ kind: 'video', file: data });
    } finally {
      clearTimeout(limit);
      document.removeEventListener('visibilitychange', stopRecording);
    }
  };

  const preview = <video ref={view} autoPlay muted playsInline aria-hidden style={FILL} onPlaying={() => setStatus('ready')} />;
  return { status, preview, hasLight, hasSound: Boolean(stream?.getAudioTracks().length), takePhoto, record, stopRecording };
};
