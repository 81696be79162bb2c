import { useSites, useTypes } from '../../recoil/organization';

/** A function that puts a widget's filter in words, or gives '' if it has none. */
const useFilterWords = () => {
  const [sites, types] = [useSites(), useTypes()];
  const nameIn = (list, wanted) => list.find(({ id }) => id === wanted)?.name;
  return ({ siteId, typeId, severity }) =>
    [nameIn(sites, siteId), nameIn(types, typeId), severity && `${severity} severity`].filter(Boolean).join(', ');
};

export default useFilterWords;
