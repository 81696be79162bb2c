import { fileURLToPath } from 'node:url';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { Problem } from '#rules/problem';
import { ROLES } from '#rules/vocabulary';
import { config } from './config.js';
import { sendError } from './errors.js';
import { authenticate } from './middleware/authenticate.js';
import { describeApi } from './openapi.js';
import { routes } from './routes.js';

const WEB_APP = fileURLToPath(new URL('../../app/dist', import.meta.url));

const app = express();
app.set('etag', false);
if (config.TRUST_PROXY) app.set('trust proxy', config.TRUST_PROXY);

app.use(
  helmet({
    contentSecurityPolicy: { directives: { imgSrc: ["'self'", 'data:', 'blob:'], mediaSrc: ["'self'", 'blob:'], connectSrc: ["'self'", 'blob:'] } },
    // With HSTS a browser would not let anyone past its warning once the generated certificate is renewed.
    strictTransportSecurity: Boolean(config.TLS_CERT),
  })
);

app.get('/', (_req, res) => res.redirect('/app/'));
app.use('/app', compression());
app.use('/app/assets', express.static(`${WEB_APP}/assets`, { immutable: true, maxAge: '1y', fallthrough: false }));
app.use('/app', express.static(WEB_APP));
app.get('/app/*screen', (_req, res) => res.sendFile('index.html', { root: WEB_APP }));

let apiDocument;
app.get('/openapi.json', (_req, res) => res.json((apiDocument ??= describeApi(routes))));

// The app sets its clock by Sims-Time, and takes a reply without it for a captive portal's.
app.use((_req, res, next) => {
  res.set({ 'Cache-Control': 'no-store', 'Sims-Time': new Date().toISOString() });
  next();
});
for (const { method, path, steps } of routes) app[method](path, ...steps);
app.delete('/*record', authenticate(ROLES), () => {
  throw new Problem('refused', 'Stored records cannot be deleted.');
});
app.use(() => {
  throw new Problem('not_found');
});
app.use(sendError);

export default app;
