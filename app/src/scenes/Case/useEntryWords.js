import { describeEntry } from '#rules/history/entries';
import { useSites } from '../../recoil/organization';

/** What the rules need to put a case's entries into words. */
export const useEntryContext = ({ type, site }) => ({ type, sites: useSites(), zone: site.timeZone });

/** `(path, value) => { label, text }`, in the words of the case's own form version and its site's zone. */
const useEntryWords = (caseContext) => {
  const context = useEntryContext(caseContext);
  return (path, value) => describeEntry(path, value, context);
};

export default useEntryWords;
