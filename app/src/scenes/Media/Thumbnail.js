import { useCallback, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { formatLength, formatSize } from '#rules/media/media';
import Text from '../../components/Text';
import Icon from '../../icons/Icon';
import { useMediaSource } from '../../recoil/media';
import { color } from '../../utils/theme';

const symbolOf = ({ kind, sealedAt, sha256, durationSeconds, sizeBytes }) => {
  if (sealedAt) return { icon: 'lock-outline', caption: sha256.slice(0, 8) };
  const icon = kind === 'video' ? 'play-circle-outline' : 'image-outline';
  return { icon, caption: durationSeconds ? formatLength(durationSeconds) : formatSize(sizeBytes) };
};

/** An attachment's square picture, or a symbol where there is none to show. With `small`, the symbol has no caption. */
const Thumbnail = ({ item, small }) => {
  const isShown = item.kind === 'photo' && !item.sealedAt && !item.absent;
  const { source } = useMediaSource(isShown ? item : null, 'thumbnail');
  const [broken, setBroken] = useState(null);
  // In a browser, a new `onError` function would load the picture again.
  const fail = useCallback(() => setBroken(source), [source]);
  const { icon, caption } = symbolOf(item);
  return (
    <Square aria-hidden>
      <Icon name={icon} tone={item.kind === 'video' && !item.sealedAt ? 'primary' : 'muted'} size={small ? 26 : 32} />
      {!small && (
        <Text variant="caption" tone="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      )}
      {source && source !== broken && <Image source={source} style={StyleSheet.absoluteFill} resizeMode="cover" onError={fail} />}
    </Square>
  );
};

const Square = styled.View`
  width: 100%;
  aspect-ratio: 1;
  align-items: center;
  justify-content: center;
  overflow: hidden;
  border-radius: 12px;
  background-color: ${color('mutedSoft')};
`;

export default Thumbnail;
