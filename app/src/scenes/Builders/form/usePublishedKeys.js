import { compileForm } from '#rules/forms/compile';
import { useServerData } from '../../../recoil/server';

/** The keys of every published version of a type, as server data. A new question must not take one of them. */
const usePublishedKeys = ({ id, published }) => {
  const hasOlder = published?.version > 1;
  const older = useServerData(hasOlder ? `/types/${id}/keys` : null, { keep: true });
  const newest = published ? compileForm(published.fields).nodes.map(({ key }) => key) : [];
  return hasOlder ? { ...older, data: older.data && [...older.data, ...newest] } : { data: newest };
};

export default usePublishedKeys;
