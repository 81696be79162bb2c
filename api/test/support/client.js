import https from 'node:https';
import axios from 'axios';

// Left to itself, axios drops the keys `constructor` and `prototype` from a body.
const isJson = (data) => Array.isArray(data) || (Boolean(data) && Object.getPrototypeOf(data) === Object.prototype);
const asJson = (data, options) => ({
  ...options,
  data: Buffer.from(JSON.stringify(data)),
  headers: { 'Content-Type': 'application/json', ...options?.headers },
});

/**
 * Calls a server with a bearer token, checking its certificate. `send` returns `{ status, headers, body, data, next, error }`
 * whatever the status; `get`, `post`, `put`, `patch` and `delete` return the data, and throw on anything but 2xx.
 */
export const createClient = (server, token) => {
  const http = axios.create({
    httpsAgent: new https.Agent({ ca: server.authority, keepAlive: true }),
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
    maxRedirects: 0,
    proxy: false,
  });
  const send = async (method, url, data, options) => {
    const content = isJson(data) ? asJson(data, options) : { data, ...options };
    const { status, headers, data: body } = await http.request({ baseURL: server.url, method, url, ...content });
    return { status, headers, body, data: body?.data, next: body?.next, error: body?.error };
  };
  const expectSuccess = (method) => async (url, data, options) => {
    const reply = await send(method, url, data, options);
    if (reply.status >= 300) throw new Error(`${method} ${url} answered ${reply.status}: ${JSON.stringify(reply.error)}`);
    return reply.data;
  };
  return { token, send, ...Object.fromEntries(['get', 'post', 'put', 'patch', 'delete'].map((method) => [method, expectSuccess(method)])) };
};
