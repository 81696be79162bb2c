import { useState } from 'react';
import { api } from '../services/session/api';
import { keyOf } from '../services/sync/cache';
import { loadOrganization } from '../services/sync/organization';
import { reloadShown, useSource } from './source';

export { reloadShown };

const NONE = [];
const CHANGES_ORGANIZATION = /^\/(types|workflows|sites|members|me|orgs?|organization)\b/;

/** One GET, as `{ data, loading, error, refresh }`. `keep` stores it for use offline. */
export const useServerData = (path, { params, keep = false } = {}) => {
  const { extend, ...source } = useSource(path ? keyOf(path, params) : null, () => api.get(path, params), keep);
  return source;
};

/** The key under which a list's `{ items, next }` is kept. */
export const listKey = (path, params) => keyOf(path, { ...params, as: 'list' });

const withNextPage = async (path, params, { items, next }) => {
  const page = await api.page(path, { ...params, cursor: next });
  const known = new Set(items.map(({ id }) => id));
  return { items: [...items, ...page.data.filter(({ id }) => id === undefined || !known.has(id))], next: page.next };
};

/** Fetches pages until there are `count` rows, or no more. */
const loadPages = async (path, params, count) => {
  let list = await withNextPage(path, params, { items: [] });
  while (list.next && list.items.length < count) list = await withNextPage(path, params, list);
  return list;
};

/** A paged GET, as a source for List. A reload fetches as far as the member has scrolled. `all` fetches every page at once. */
export const useServerList = (path, { params, keep = false, all = false } = {}) => {
  const key = path ? listKey(path, params) : null;
  const [scrolled, setScrolled] = useState({});
  const { count = 0, busy = false } = scrolled.key === key ? scrolled : {};
  const { data, loading, error, refresh, extend } = useSource(key, () => loadPages(path, params, all ? Infinity : count), keep);

  const loadMore = async () => {
    if (!data?.next || busy || error) return;
    const further = { key, count: data.items.length + 1 };
    setScrolled({ ...further, busy: true });
    await extend((list) => (list.next ? withNextPage(path, params, list) : list));
    setScrolled(further);
  };

  return { items: data?.items ?? NONE, loading: loading || busy, error, refresh, loadMore };
};

export const fetchData = (path, params) => api.get(path, params);

/** A write that needs the server now. What is on screen is loaded again, also after a conflict. */
export const send = async (method, path, body) => {
  const reload = async () => {
    reloadShown();
    if (CHANGES_ORGANIZATION.test(path)) await loadOrganization();
  };
  const data = await api[method.toLowerCase()](path, body).catch(async (problem) => {
    if (problem.status === 409) await reload();
    throw problem;
  });
  await reload();
  return data;
};
