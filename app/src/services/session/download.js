import { Problem, problemForStatus } from '#rules/problem';
import { api } from './api';

const withQuery = (path, params = {}) => {
  const pairs = Object.entries(params).filter(([, value]) => value != null && value !== '');
  return pairs.length ? `${path}?${pairs.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}` : path;
};

/**
 * Fetches a file as the signed-in member. `transfer({ url, headers })` is the platform's way to do so, and resolves to
 * `{ status, headers, readText, ... }` with the headers' names in any letter case. Anything but the file itself is a Problem.
 */
export const download = (path, params, transfer) =>
  api.authorized(
    async (request) => {
      const reply = await transfer(request).catch(() => null);
      // Without the server's own header, this is a Wi-Fi sign-in page or a proxy's error.
      if (!Object.keys(reply?.headers ?? {}).some((name) => name.toLowerCase() === 'sims-time')) throw new Problem('offline');
      if (reply.status !== 200) throw problemForStatus(reply.status, JSON.parse(await reply.readText()).error.message);
      return reply;
    },
    withQuery(path, params)
  );

/** A name that every file system accepts, whatever a type or case was called. */
export const safeFileName = (name) => name.replace(/[\s/\\:*?"<>|#%]+/g, '-').replace(/^[.-]+/, '');
