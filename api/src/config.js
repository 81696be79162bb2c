import path from 'node:path';
import { z } from 'zod';
import { check, oneOf } from '#rules/input';
import { OperatorError } from './errors.js';

const optional = z.string().optional();
const PORT_RANGE = 'Give a number from 0 to 65535.';
const address = (protocol, example) => z.url({ protocol, error: `Give an address such as ${example}.` }).optional();

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const isProxyList = (list) => list.split(',').every((part) => proxy.safeParse(part.trim()).success);

const serverName = z.union([z.ipv4(), z.ipv6(), z.hostname()]);
const namesIn = (list) => list.split(',').map((name) => name.trim().toLowerCase());

/** Every environment variable that the server reads. `sims --help` prints the descriptions. */
export const settings = z.object({
  PORT: z.coerce.number(PORT_RANGE).int(PORT_RANGE).min(0, PORT_RANGE).max(65535, PORT_RANGE).default(8443).describe('port to listen on (8443)'),
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1); 0.0.0.0 lets other machines in'),
  SERVER_NAMES: z
    .string()
    .transform(namesIn)
    .refine(
      (names) => names.every((name) => serverName.safeParse(name).success),
      'Give host names or IP addresses separated by commas, with no port.'
    )
    .optional()
    .describe('host names and addresses by which phones reach this server, separated by commas'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder))
    .describe('folder for keys, checkpoints, media and the embedded database (./data)'),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').describe(
    'PostgreSQL 15 or later, in place of the embedded database'
  ),
  TLS_CERT: optional.describe('PEM file with your certificate chain, in place of the generated one'),
  TLS_KEY: optional.describe('PEM file with the key of TLS_CERT'),
  TRUST_PROXY: z
    .string()
    .refine(isProxyList, 'Give addresses or subnets separated by commas, or loopback.')
    .optional()
    .describe('addresses of proxies whose X-Forwarded-For is believed, separated by commas'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').describe('your mail server, for reset codes and alerts'),
  MAIL_FROM: z.string().default('sims@localhost').describe('sender of those e-mails'),
  ALLOW_NEW_ORGS: oneOf(['true', 'false'])
    .default('false')
    .transform((word) => word === 'true')
    .describe('true lets anyone create more organizations, without the set-up link (false)'),
  ACCESS_TOKEN_SECONDS: z.coerce.number('Give a number.').int().min(1).max(3600).default(900).describe('life of an access token (900)'),
  EXPORT_SECONDS: z.coerce.number('Give a number.').int().min(1).max(3600).default(50).describe('time allowed for making a case bundle (50)'),
});

const given = Object.fromEntries(Object.keys(settings.shape).map((name) => [name, process.env[name]?.trim() || undefined]));
const { data, fields } = check(settings, given);
if (fields) throw new OperatorError(Object.entries(fields)[0].join(': '));
if (Boolean(data.TLS_CERT) !== Boolean(data.TLS_KEY)) throw new OperatorError('Set both TLS_CERT and TLS_KEY, or neither.');

export const config = data;

export const dataPath = (...parts) => path.join(config.DATA_DIR, ...parts);
