import { describeEntry } from '#rules/history/entries';
import { useSites } from '../../recoil/organization';

/** `(path, value) => { label, text }`, in the words of the case's own form version and its site's zone. */
const useEntryWords = ({ type, site }) => {
  const sites = useSites();
  return (path, value) => describeEntry(path, value, { type, sites, zone: site.timeZone });
};

export default useEntryWords;
