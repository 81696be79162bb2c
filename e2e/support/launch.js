// Runs a scratch server for a parent process that may not import api/, and removes it when the parent lets go.
import { startServer } from '../../api/test/support/server.js';

const server = await startServer({ env: JSON.parse(process.argv[2]) });
process.once('disconnect', () => server.remove());
process.send({ url: server.url, authority: String(server.authority) });
