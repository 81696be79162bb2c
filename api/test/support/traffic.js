// Members filing at full speed while something goes wrong, and the audit of what became of their writes.
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { makePhoto, upload } from './media.js';
import { checkpointOf, follows, leavesOf } from './record.js';

const WORKERS = 8;
const MOST_ROUNDS = 2000;
const PATIENCE_MS = 90_000;

/** The audit of traffic that came to no harm. */
export const UNHARMED = { lost: 0, stuck: 0, repeated: 0, misnumbered: 0, forks: 0 };

/**
 * Traffic for an organization, sent by its director through each of `clients` in turn: reports, with notes, steps and photos.
 * `during(action)` keeps it up while the action runs. `statuses` counts the replies, where 0 stands for none at all.
 */
export const createTraffic = (org, clients = [org.director]) => {
  const news = new EventEmitter();
  const statuses = new Map();
  const acknowledged = [];
  const unanswered = [];
  const checkpoints = [];
  const logged = new Map();
  const numbers = new Map();
  let logSize = 0;

  const attempt = async (write) => {
    const { status, data } = await write.send().catch(() => ({ status: 0 }));
    statuses.set(status, (statuses.get(status) ?? 0) + 1);
    if (status === 200) acknowledged.push({ id: write.id, number: data.number });
    else unanswered.push(write);
    news.emit('reply');
    return status === 200;
  };

  const workCase = async (client, photo) => {
    const [id, report] = [randomUUID(), org.report({ severity: photo ? 'critical' : 'low' })];
    const post = (step, body) => attempt({ id: body.id, send: () => client.send('post', `/incidents/${id}/${step}`, body) });
    if (!(await attempt({ id, send: () => client.send('post', `/incidents/${id}/submit`, report) }))) return;
    await post('notes', { id: randomUUID(), text: 'Lock replaced' });
    await post('transitions', { id: randomUUID(), from: 'Open', to: 'Investigating' });
    if (!photo) return;
    const photoId = randomUUID();
    await attempt({ id: photoId, send: () => upload(client, id, photo, { id: photoId }) });
    await checkpointOf(client).then(
      (checkpoint) => checkpoints.push(checkpoint),
      () => {}
    );
  };

  /** Waits for so many more replies with a status. */
  const seen = async (count, status = 200) => {
    const [wanted, signal] = [(statuses.get(status) ?? 0) + count, AbortSignal.timeout(PATIENCE_MS)];
    while ((statuses.get(status) ?? 0) < wanted) {
      await once(news, 'reply', { signal }).catch(() => Promise.reject(new Error(`Waited for ${status}, and saw ${JSON.stringify([...statuses])}`)));
    }
  };

  const during = async (action) => {
    let isOver = false;
    const work = async (_, worker) => {
      const client = clients[worker % clients.length];
      for (let round = 0; round < MOST_ROUNDS && !isOver; round++) {
        const failures = unanswered.length;
        await workCase(client, (round + worker) % 3 === 0 && (await makePhoto()));
        // A refusal takes no time, so without a pause an outage would pile up thousands.
        if (unanswered.length > failures) await new Promise((resolve) => setTimeout(resolve, 100));
      }
    };
    const workers = Promise.all(Array.from({ length: WORKERS }, work));
    try {
      return await action();
    } finally {
      isOver = true;
      await workers;
    }
  };

  const readLog = async () => {
    for (const leaf of await leavesOf(org.director, `?from=${logSize}`)) {
      const { id, entity, entityId, before, after } = JSON.parse(leaf);
      const written = before ? id : entityId;
      logged.set(written, (logged.get(written) ?? 0) + 1);
      if (entity === 'incident' && !before) numbers.set(entityId, after.number);
      logSize += 1;
    }
  };

  /** Counts the harms, after sending again what went unanswered, as a phone would. Each audit reads the whole log afresh. */
  const audit = async () => {
    [logged, numbers].forEach((map) => map.clear());
    logSize = 0;
    await readLog();
    const lost = acknowledged.filter(({ id }) => !logged.has(id)).length;
    for (const write of unanswered.splice(0)) await attempt(write);
    await readLog();

    const latest = await checkpointOf(org.director);
    const followed = await Promise.all(checkpoints.splice(0, Infinity, latest).map((earlier) => follows(org.director, earlier, latest)));
    const renumbered = acknowledged.filter(({ id, number }) => numbers.has(id) && numbers.get(id) !== number);
    return {
      lost,
      stuck: unanswered.length,
      repeated: acknowledged.filter(({ id }) => logged.get(id) > 1).length,
      misnumbered: renumbered.length + [...numbers.values()].filter((number, index) => number !== index + 1).length,
      forks: followed.filter((holds) => !holds).length + Number(latest.stopped || latest.size < logSize),
    };
  };

  return { statuses, acknowledged, seen, during, audit };
};

/** Kills a server in mid-traffic, at a moment that differs with the round, and starts it again. */
export const crash = async (server, traffic, round) => {
  await traffic.during(async () => {
    await traffic.seen(5 + ((round * 37) % 61));
    await server.stop('SIGKILL');
  });
  await server.start();
};

/** What `sims verify` says when it fails, or else null. */
export const faultsFoundIn = async (install) => {
  const { code, output } = await install.run(['verify']);
  return code === 0 ? null : output;
};
