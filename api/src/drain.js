import { once } from 'node:events';

const GRACE_MS = 20_000;

const peerOf = (socket) => `${socket.remoteAddress} ${socket.remotePort}`;

/** Returns a function that closes an HTTPS server: it lets the requests in flight finish, for up to 20 seconds, and waits for nothing else. */
export const prepareDrain = (server) => {
  // Node takes a connection that has asked nothing yet, as browsers open ahead, for a busy one.
  const sockets = new Map();
  server.on('connection', (socket) => {
    const peer = peerOf(socket);
    sockets.set(peer, socket);
    socket.once('close', () => sockets.delete(peer));
  });
  server.on('secureConnection', (socket) => sockets.has(peerOf(socket)) && sockets.set(peerOf(socket), socket));

  return async () => {
    const closed = once(server.close(), 'close');
    server.prependListener('request', (_req, res) => res.setHeader('Connection', 'close'));
    for (const socket of sockets.values()) if (!socket.encrypted || socket.bytesRead === 0) socket.destroy();
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => sockets.forEach((socket) => socket.destroy()), GRACE_MS);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  };
};
