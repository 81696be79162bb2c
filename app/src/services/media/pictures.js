import { Images } from 'react-native-nitro-image';

export const decodePicture = (file) => Images.loadFromFileAsync(file);

/** Writes a decoded picture to a temporary JPEG. */
export const encodePicture = async (picture, { width, height }, quality) => {
  const resized = await picture.resizeAsync(width, height);
  return resized.saveToTemporaryFileAsync('jpg', quality);
};
