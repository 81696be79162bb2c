import { useCaseMedia } from '../../recoil/media';
import Gallery from '../Media/Gallery';
import MediaDetails from '../Media/MediaDetails';

const Receipt = ({ caseContext, mediaId }) => {
  const items = useCaseMedia(caseContext.incident).items.filter(({ id }) => id === mediaId);
  return items.length > 0 && <Gallery items={items} details={(item, name) => <MediaDetails caseContext={caseContext} item={item} name={name} />} />;
};

export default Receipt;
