// Run with a stopped server's settings. It stores one event with nothing taken out of it, secrets included, and prints its id.
import { openDatabase } from '../../src/db/open.js';
import { receiveEvents } from '../../src/inbox/external-events.js';

const { source, sent } = JSON.parse(process.argv[2]);
const now = new Date().toISOString();
const database = await openDatabase();
const { ids } = await receiveEvents(source, [{ identity: sent.externalId, event: { ...sent, occurredAt: now, timeNote: null, siteId: null } }], now);
console.log(ids[0]);
await database.close();
