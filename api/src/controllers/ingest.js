import { unescape } from 'node:querystring';
import express from 'express';
import { createAllowance, EVENTS_A_SECOND } from '#rules/inbox/allowance';
import { countEvents, readDelivery } from '#rules/inbox/delivery';
import { plainEvent } from '#rules/inbox/inputs';
import { keptPayload, MAX_DELIVERY_KB, parsePayload, sampleOf, secretsIn } from '#rules/inbox/payload';
import { Problem } from '#rules/problem';
import { createRouter, PUBLIC } from '../middleware/router.js';
import { loggedRow } from '../record/as-logged.js';
import { receiveEvents } from '../inbox/external-events.js';
import { isSecretOf, noteDelivery } from '../inbox/sources.js';
import { sitesOf } from '../models/site.js';
import { findSender } from '../models/source.js';

const MOST_SECRETS_TRIED = 10;

const router = createRouter();
const readText = express.text({ limit: `${MAX_DELIVERY_KB}kb`, type: () => true });
const allowances = new Map();

// A failure is held back until the sender is known, so that it can be shown as that source's last refusal.
const readBody = (req, res) =>
  new Promise((resolve) => {
    const tooLarge = () => resolve({ text: '', problem: new Problem('too_large', `The request is larger than ${MAX_DELIVERY_KB} KB.`) });
    // The parser would read all of it before refusing.
    if (Number(req.get('Content-Length')) > MAX_DELIVERY_KB * 1024) return tooLarge();
    readText(req, res, (error) => {
      if (!error) resolve({ text: req.body ?? '' });
      else if (error.status === 413) tooLarge();
      else resolve({ text: '', problem: new Problem('unreadable', 'The request could not be read. Send JSON in UTF-8.') });
    });
  });

const basicTokenOf = (req) => req.get('Authorization')?.match(/^Basic +([\w+/-]{16,})/i)?.[1];

// Senders differ in what they let one set, so the secret counts wherever it stands.
const secretsOffered = (req, text) => {
  const places = [Buffer.from(basicTokenOf(req) ?? '', 'base64'), ...Object.values(req.headers), unescape(req.originalUrl), text];
  return [...new Set(secretsIn(places.join('\n')))].slice(0, MOST_SECRETS_TRIED);
};

const wrongSecret = (res, offered) => {
  // Some senders give their Basic credentials only once challenged.
  res.set('WWW-Authenticate', 'Basic realm="ingest"');
  return new Problem('signed_out', offered.length > 0 ? 'The secret is wrong, or has been replaced.' : 'The request holds no whole secret.');
};

const allowanceOf = (source, res) => {
  if (!allowances.has(source.id)) allowances.set(source.id, createAllowance());
  const allowance = allowances.get(source.id);
  const seconds = allowance.wait(performance.now());
  if (seconds === 0) return allowance;
  res.set('Retry-After', String(seconds));
  throw new Problem('too_fast', `This source sent more than ${EVENTS_A_SECOND} events in a second.`);
};

const summary = "Deliver events from another platform. The source's secret goes in a bearer token, Basic auth, any header, the query or the body";
const route = { summary, roles: PUBLIC, security: 'sourceSecret', reads: plainEvent, records: 'event' };

router.post('/ingest/:sourceId', route, async ({ req, res, params, now }) => {
  const { text, problem: unread } = await readBody(req, res);
  const offered = secretsOffered(req, text);
  const sender = await findSender(params.sourceId);
  // Its name and mapping go into the events, so they are taken from the log.
  const logged = sender && (await loggedRow('source', sender.orgId, sender.id));
  if (!logged) throw wrongSecret(res, offered);
  const source = { ...sender, ...logged };

  let sample;
  try {
    if (!offered.some((secret) => isSecretOf(source, secret))) throw wrongSecret(res, offered);
    if (!source.active) throw new Problem('refused', 'This source is switched off.');
    const allowance = allowanceOf(source, res);
    allowance.spend(1);
    if (unread) throw unread;
    const body = parsePayload(text);
    allowance.spend(Math.max(0, countEvents(body, source.mapping) - 1));

    const hidden = [basicTokenOf(req)].filter(Boolean);
    sample = sampleOf(keptPayload(body, hidden));
    const { found, problem } = readDelivery(body, { mapping: source.mapping, sites: await sitesOf(source.orgId), now, hidden });
    const received = await receiveEvents(source, found, now);
    if (problem) throw problem;
    await noteDelivery(source, { at: now, sample });
    return received;
  } catch (problem) {
    if (problem instanceof Problem) await noteDelivery(source, { at: now, problem, sample });
    throw problem;
  }
});

export default router;
