import { useState } from 'react';
import { api } from '../services/session/api';
import { amend, keyOf } from '../services/sync/cache';
import { loadOrganization } from '../services/sync/organization';
import { reloadShown, useSource } from './source';

export { reloadShown };
export { RECENT, SETTING, withCase } from '../services/sync/cache';

const NONE = [];

/** One GET, as `{ data, loading, error, refresh }`. With a `keep` (SETTING, RECENT or withCase), it is stored for use offline. */
export const useServerData = (path, { params, keep } = {}) => {
  const { extend, ...source } = useSource(path ? keyOf(path, params) : null, () => api.get(path, params), keep);
  return source;
};

/** The key under which a list's `{ items, next }` is kept. */
export const listKey = (path, params) => keyOf(path, { ...params, as: 'list' });

/** Puts a row that the server has confirmed into a kept list, in place of its older self. `add(items)` gives the list if it has none. */
export const keepRow = (key, keep, row, add = (items) => items) =>
  amend(key, keep, ({ items, next }) => {
    const index = items.findIndex(({ id }) => id === row.id);
    return { items: index < 0 ? add(items) : items.map((other, at) => (at === index ? row : other)), next };
  });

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
export const useServerList = (path, { params, keep, all = false } = {}) => {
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

/** A write that needs the server now. What is on screen is loaded again, also after a conflict, and `reloadMore` is awaited. */
export const send = async (method, path, body, reloadMore) => {
  const reload = async () => {
    reloadShown();
    await reloadMore?.();
  };
  const data = await api[method](path, body).catch(async (problem) => {
    if (problem.status === 409) await reload();
    throw problem;
  });
  await reload();
  return data;
};

/** A write that outdates the signed-in member or the organization's types, workflows, sites or members. */
export const sendSetting = (method, path, body) => send(method, path, body, loadOrganization);
