import { AppState } from 'react-native';
import { onNetwork } from '../device/device';
import { reachableState } from '../session/http';
import { createSignal } from '../state';

const QUIET = 10_000;

const chances = createSignal();
let lastRecovery = -Infinity;

onNetwork((connected) => (connected ? chances.emit() : reachableState.set(false)));
AppState.addEventListener('change', (state) => state === 'active' && chances.emit());

// A server that comes back changes no network. The pause keeps one route that a proxy blocks from setting off all the others in a loop.
reachableState.subscribe((reachable) => {
  if (!reachable || performance.now() - lastRecovery < QUIET) return;
  lastRecovery = performance.now();
  chances.emit();
});

/** Calls the listener when the network returns, the app comes to the front, or the member asks to sync. */
export const onChanceToSync = chances.subscribe;

export const syncNow = () => chances.emit();
