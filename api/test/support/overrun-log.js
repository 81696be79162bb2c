// Run with full-disk.js. It fills the disk and then writes more than one file of write-ahead log. Requests reach that point only by chance,
// since a table mostly runs out of room first.
import fs from 'node:fs';
import { dataPath } from '../../src/config.js';
import { openDatabase } from '../../src/db/open.js';
import { rows, sql } from '../../src/db/query.js';

await openDatabase();
fs.writeFileSync(dataPath('full'), '');
await rows(sql`SELECT pg_logical_emit_message(true, 'filler', repeat('x', 40000000))`);
