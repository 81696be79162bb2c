// For the server and the browser. On a phone, the picker and the recorder report the length themselves.
import { Input, Logging, LogLevel, MP4, QTFF, WEBM } from 'mediabunny';

// It would warn of every codec that it cannot decode, and none is decoded here.
Logging.level = LogLevel.Silent;

/**
 * A video's length in seconds, from a mediabunny source, or null if the file is too damaged to tell.
 * It is measured from the frames, since a browser's recording has no duration in its header.
 */
export const measureVideo = async (source) => {
  const input = new Input({ source, formats: [MP4, QTFF, WEBM] });
  try {
    // A clip cut from a longer recording may keep that recording's timestamps.
    const seconds = (await input.computeDuration()) - Math.max(0, await input.getFirstTimestamp());
    return seconds > 0 ? seconds : null;
  } catch {
    return null;
  } finally {
    input.dispose();
  }
};
