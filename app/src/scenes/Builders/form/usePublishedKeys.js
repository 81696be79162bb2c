import { compileForm } from '#rules/forms/compile';
import { useQuestionKeys } from '../../../recoil/versions';

/** The keys of every published version of a type, as server data. A new question must not take one of them. */
const usePublishedKeys = ({ id, published }) => {
  const hasOlder = published?.version > 1;
  const older = useQuestionKeys(hasOlder ? id : null);
  const newest = published ? compileForm(published.fields).nodes.map(({ key }) => key) : [];
  return hasOlder ? { ...older, data: older.data && [...older.data, ...newest] } : { data: newest };
};

export default usePublishedKeys;
