import { useUploader } from '../../recoil/media';

const Watcher = () => {
  useUploader();
  return null;
};

export default { screens: [], Watcher };
