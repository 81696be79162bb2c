import 'reflect-metadata';
import { KeyObject, X509Certificate } from 'node:crypto';
import fs from 'node:fs';
import { isIP } from 'node:net';
import os from 'node:os';
import * as x509 from '@peculiar/x509';
import { DAY } from '#rules/time/clock';
import { config, dataPath } from '../config.js';
import { OperatorError } from '../errors.js';
import { readOrCreate, replaceFile } from '../utils/files.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const LOOPBACK = ['localhost', '127.0.0.1', '::1'];
// iOS refuses a server certificate that lasts longer than 825 days.
const VALID_DAYS = 820;

/** The names by which other machines reach this server. */
export const outsideNames = () => {
  if (LOOPBACK.includes(config.HOST)) return [];
  if (!['0.0.0.0', '::'].includes(config.HOST)) return [config.HOST];
  const addresses = Object.values(os.networkInterfaces()).flat();
  return [...addresses.filter(({ internal, family }) => !internal && family === 'IPv4').map(({ address }) => address), os.hostname()];
};

// The authority's key is thrown away once it has signed, so trusting it on a phone trusts this server and nothing else.
const generate = async (names) => {
  const [authorityKeys, keys] = await Promise.all([0, 1].map(() => crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify'])));
  const terms = { notBefore: new Date(Date.now() - DAY), notAfter: new Date(Date.now() + VALID_DAYS * DAY), signingAlgorithm: ALGORITHM };
  const authority = await x509.X509CertificateGenerator.createSelfSigned({
    ...terms,
    name: `CN=SIMS local authority ${crypto.randomUUID().slice(0, 8)}`,
    keys: authorityKeys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(authorityKeys.publicKey),
    ],
  });
  const certificate = await x509.X509CertificateGenerator.create({
    ...terms,
    subject: 'CN=SIMS server',
    issuer: authority.subject,
    publicKey: keys.publicKey,
    signingKey: authorityKeys.privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
      new x509.SubjectAlternativeNameExtension(names.map((value) => ({ type: isIP(value) ? 'ip' : 'dns', value }))),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
      await x509.AuthorityKeyIdentifierExtension.create(authorityKeys.publicKey),
    ],
  });
  const key = KeyObject.from(keys.privateKey).export({ type: 'pkcs8', format: 'pem' });
  return JSON.stringify({ key, cert: certificate.toString('pem'), authority: authority.toString('pem') });
};

const stillServes = (cert, names) => {
  const certificate = new X509Certificate(cert);
  const covers = (name) => (isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name));
  return Date.parse(certificate.validTo) > Date.now() + 30 * DAY && names.every(covers);
};

const readSetting = (name) => {
  try {
    return fs.readFileSync(config[name]);
  } catch (error) {
    throw new OperatorError(`${name}: cannot read ${config[name]} (${error.code}).`);
  }
};

/** The operator's certificate, or else a generated one with the path of the authority that clients should trust. */
export const loadCertificate = async () => {
  if (config.TLS_CERT) return { cert: readSetting('TLS_CERT'), key: readSetting('TLS_KEY') };
  const names = [...LOOPBACK, ...outsideNames()];
  const [file, authorityFile] = [dataPath('tls', 'server.json'), dataPath('tls', 'authority.crt')];
  const fresh = await generate(names);
  if (!stillServes(JSON.parse(readOrCreate(file, () => fresh)).cert, names)) replaceFile(file, fresh);
  const { cert, key, authority } = JSON.parse(fs.readFileSync(file));
  // Nothing is written unless it changed, so that the server also starts on a full disk.
  const pem = `${authority}\n`;
  if (String(readOrCreate(authorityFile, () => pem)) !== pem) replaceFile(authorityFile, pem);
  return { cert, key, authorityFile };
};
