import { useMemo, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import Video from 'react-native-video';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

/** Plays a video. A stream stops when its token expires, so `onRenew` is asked for a new `source`, which goes on from the same place. */
const VideoPlayer = ({ source, onRenew, onError }) => {
  const seconds = useRef(0);
  const [stop, setStop] = useState(null);
  const resumed = useMemo(() => (stop ? { ...source, startPosition: Math.floor(stop.seconds * 1000) } : source), [source, stop]);

  // If it fails again at the same place, the cause is not an expired token.
  const fail = () => {
    const isStream = Boolean(source.headers);
    if (!isStream || (stop && Math.abs(seconds.current - stop.seconds) < 1)) return onError();
    setStop({ source, seconds: seconds.current });
    onRenew();
  };

  if (stop?.source === source) return <ActivityIndicator size="large" color="white" aria-label="Loading" />;
  return (
    <Video
      testID="video"
      source={resumed}
      style={FILL}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onProgress={({ currentTime }) => (seconds.current = currentTime)}
      onError={fail}
    />
  );
};

export default VideoPlayer;
