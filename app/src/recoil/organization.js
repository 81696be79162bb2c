import { useCallback, useMemo } from 'react';
import { freshenList, loadVersion, versionKey } from '../services/sync/organization';
import { SETTING, useServerData } from './server';
import { useKept, useReloads, useSource } from './source';

const NONE = [];

const useList = (path) => {
  useReloads(useCallback(() => freshenList(path), [path]));
  return useKept(path) ?? NONE;
};

export const useTypes = () => useList('/types');
export const useWorkflows = () => useList('/workflows');
export const useSites = () => useList('/sites');
export const useMembers = () => useList('/members');
export const useStatuses = () => useServerData('/statuses', { keep: SETTING }).data;

// Cheap enough for every row of a list: the server is asked only about an id that this device has not seen yet.
const useFinder = (path) => {
  const rows = useKept(path) ?? NONE;
  return useMemo(() => {
    const byId = new Map(rows.map((row) => [row.id, row]));
    return (id) => {
      if (id && !byId.has(id)) freshenList(path);
      return byId.get(id);
    };
  }, [path, rows]);
};

export const useSite = (id) => useFinder('/sites')(id);
export const useType = (id) => useFinder('/types')(id);

/** A function from a member's id to their name, leavers included. */
export const useMemberName = () => {
  const find = useFinder('/members');
  return useCallback((id) => (id ? (find(id)?.displayName ?? 'A colleague') : undefined), [find]);
};

const useVersion = (list, id, version) => {
  const present = useKept(list)?.find((row) => row.id === id);
  const wanted = version ?? present?.version;
  const { data, error, refresh } = useSource(id ? versionKey(list, id, wanted) : null, () => loadVersion(list, id, wanted), SETTING);
  const found = present && present.version === wanted ? present : data;
  return { data: found, loading: Boolean(id) && !found && !error, error: found ? null : error, refresh };
};

/** One version of a type, or the newest if none is named: `{ data, loading, error, refresh }`. */
export const useTypeVersion = (id, version) => useVersion('/types', id, version);

export const useWorkflowVersion = (id, version) => useVersion('/workflows', id, version);
