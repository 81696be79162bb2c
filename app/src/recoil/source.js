// The one way a screen reads from the server: what is kept shows at once, and is replaced when the server answers.
import { NavigationContext } from '@react-navigation/native';
import pLimit from 'p-limit';
import { useCallback, useContext, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { selectorFamily, useRecoilValue } from 'recoil';
import { onChanged } from '../services/alerts/feed';
import { cacheState, emptiedState, forget, recall, remember } from '../services/sync/cache';
import { refusedWrites } from '../services/sync/sendQueue';
import { onDelivered } from '../services/sync/outbox';
import { createSignal } from '../services/state';
import { onChanceToSync } from '../services/sync/triggers';

const keptState = selectorFamily({
  key: 'kept',
  get:
    (key) =>
    ({ get }) =>
      get(cacheState).get(key),
  cachePolicy_UNSTABLE: { eviction: 'most-recent' },
  dangerouslyAllowMutability: true,
});

/** What is kept in memory under a key, without asking the server. */
export const useKept = (key) => useRecoilValue(keptState(key));

const staleness = createSignal();

/** Has every screen in view load its data again. The others do so when they come back into view. */
export const reloadShown = () => staleness.emit();

onChanceToSync(reloadShown);
onDelivered(reloadShown);
refusedWrites.subscribe(reloadShown);
// An app that is out of sight loads again when it comes to the front.
onChanged(() => AppState.currentState === 'background' || reloadShown());

/** Calls `reload` now, when the screen comes into view, and when its data may have changed. `reload` must be stable. */
export const useReloads = (reload) => {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    let wasAway = navigation?.isFocused() === false;
    reload();
    const stops = [
      staleness.subscribe(() => navigation?.isFocused() === false || reload()),
      navigation?.addListener('blur', () => (wasAway = true)),
      navigation?.addListener('focus', () => wasAway && reload()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, reload]);
};

const isGone = (error) => [403, 404].includes(error?.status);

// Loads of one key run one at a time, and any number of refreshes asked for meanwhile become one more.
const createLoader = (key, keep, load, report) => {
  const emptied = emptiedState.get();
  const oneAtATime = pLimit(1);
  let data;
  let waitingRefresh = null;
  const run = async (step) => {
    try {
      data = await step(keep ? cacheState.get().get(key) : data);
      if (keep && emptied === emptiedState.get()) remember(key, keep, data);
      report({ data, error: null });
    } catch (error) {
      if (isGone(error)) {
        data = undefined;
        if (keep) await forget(key, keep);
      } else if (keep) data = await recall(key, keep);
      report({ data, error });
    }
  };
  const startRefresh = (shown) => {
    waitingRefresh = null;
    return load(shown);
  };
  const extend = (step) => oneAtATime(run, step);
  return { extend, refresh: () => (waitingRefresh ??= extend(startRefresh)) };
};

/**
 * `{ data, loading, error, refresh, extend }` for a key, or nothing while the key is null. `load(shown)` fetches the data, and
 * `extend(step)` replaces it by `step(shown)`. A refusal removes what was kept; any other failure leaves it beside the error.
 * With a `keep` (see services/sync/cache.js), the data is stored for use offline.
 */
export const useSource = (key, load, keep) => {
  const [state, setState] = useState({});
  const kept = useKept(keep ? key : null);
  const emptied = useRecoilValue(emptiedState);
  const loader = useRef(null);
  const latestLoad = useRef(load);

  useEffect(() => {
    latestLoad.current = load;
  });

  useEffect(() => {
    if (key === null) return undefined;
    // A load that starts after its screen has gone could run as the next member.
    const loadIfShown = (shown) => (loader.current === own ? latestLoad.current(shown) : new Promise(() => {}));
    const own = createLoader(key, keep, loadIfShown, (result) => loader.current === own && setState({ key, emptied, ...result }));
    loader.current = own;
    if (keep) recall(key, keep);
    return () => (loader.current = null);
  }, [key, keep, emptied]);

  const refresh = useCallback(async () => (key === null ? undefined : loader.current?.refresh()), [key]);
  const extend = useCallback(async (step) => loader.current?.extend(step), []);
  useReloads(refresh);
  useEffect(() => void (emptied > 0 && refresh()), [emptied, refresh]);

  const { data: loaded, error = null } = state.key === key && state.emptied === emptied ? state : {};
  const data = isGone(error) ? undefined : (kept ?? loaded);
  return { data, loading: key !== null && data === undefined && !error, error, refresh, extend };
};
