import { useCaseMedia } from '../../recoil/media';
import Gallery from '../Media/Gallery';
import MediaDetails from '../Media/MediaDetails';

const Receipt = ({ file, mediaId }) => {
  const items = useCaseMedia(file.incident).items.filter(({ id }) => id === mediaId);
  return items.length > 0 && <Gallery items={items} details={(item, name) => <MediaDetails file={file} item={item} name={name} />} />;
};

export default Receipt;
