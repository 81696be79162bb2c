// The real server in a process of its own, as a network for the app.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import https from 'node:https';
import path from 'node:path';

const LAUNCHER = path.join(__dirname, '../../../e2e/support/launch.js');
const BOUNDARY = 'sims-test-boundary';

const multipart = ({ id, file }) => {
  const part = (disposition) => `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;
  return Buffer.concat([
    Buffer.from(`${part('name="id"')}${id}\r\n${part('name="file"; filename="file"')}`),
    file,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
};

/** `{ url, handle, stop }`. `env` adds to the server's settings. */
export const startRealServer = async (env = {}) => {
  const child = fork(LAUNCHER, [JSON.stringify(env)], { execArgv: [] });
  const [started] = await Promise.race([once(child, 'message'), once(child, 'exit')]);
  if (!started?.url) throw new Error('The server did not start.');
  const agent = new https.Agent({ ca: started.authority, keepAlive: true, timeout: 2000 });

  const handle = ({ method, url, headers, body, form }) =>
    new Promise((resolve, reject) => {
      const type = form ? `multipart/form-data; boundary=${BOUNDARY}` : 'application/json';
      const payload = form ? multipart(form) : (JSON.stringify(body) ?? '');
      const described = { ...headers, 'Content-Type': type, 'Content-Length': Buffer.byteLength(payload) };
      const request = https.request(url, { method, agent, headers: described }, (reply) =>
        reply
          .toArray()
          .then((chunks) => resolve({ status: reply.statusCode, headers: reply.headers, body: Buffer.concat(chunks).toString() }), reject)
      );
      request.on('error', reject).end(payload);
    });

  const stop = async () => {
    agent.destroy();
    child.disconnect();
    await once(child, 'exit');
  };
  return { url: started.url, handle, stop };
};
