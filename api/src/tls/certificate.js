import 'reflect-metadata';
import { KeyObject, X509Certificate } from 'node:crypto';
import fs from 'node:fs';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import { DAY } from '#rules/time/clock';
import { config, dataPath } from '../config.js';
import { OperatorError } from '../errors.js';
import { readOrCreate, replaceFile } from '../utils/files.js';
import { foundNames, givenNames, LOOPBACK_NAMES } from './server-names.js';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// iOS refuses a server certificate that lasts longer than 825 days.
const VALID_DAYS = 820;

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

const covers = (certificate, name) => Boolean(isIP(name) ? certificate.checkIP(name) : certificate.checkHost(name));

// A new certificate means a new authority, which every phone must be told to trust. So a name that was merely found is no reason for one.
const stillServes = ({ cert }) => {
  const certificate = new X509Certificate(cert);
  const isCurrent = Date.parse(certificate.validFrom) <= Date.now() && Date.now() < Date.parse(certificate.validTo);
  const madeForThisMachineAlone = certificate.subjectAltName.split(', ').length === LOOPBACK_NAMES.length;
  const isFirstOpening = madeForThisMachineAlone && foundNames().some((name) => !covers(certificate, name));
  return isCurrent && !isFirstOpening && givenNames.every((name) => covers(certificate, name));
};

const fileOf = (number) => dataPath('tls', number === 1 ? 'server.json' : `server.${number}.json`);

// None is ever written over, so correcting a mistyped name or a wrong clock brings back the one that phones trust.
const chooseGenerated = async () => {
  const kept = [];
  while (fs.existsSync(fileOf(kept.length + 1))) kept.push(JSON.parse(fs.readFileSync(fileOf(kept.length + 1))));
  const serving = kept.findLast(stillServes);
  if (serving) return serving;
  const fresh = await generate([...new Set([...LOOPBACK_NAMES, ...givenNames, ...foundNames()])]);
  return JSON.parse(readOrCreate(fileOf(kept.length + 1), () => fresh));
};

const readSetting = (name) => {
  try {
    return fs.readFileSync(config[name]);
  } catch (error) {
    throw new OperatorError(`${name}: cannot read ${config[name]} (${error.code}).`);
  }
};

/**
 * The operator's certificate, or else a generated one. That comes with `generated`: the `authorityFile` that clients should trust,
 * whether this start `replaced` it, when it `expiresAt`, and `covers(name)`.
 */
export const loadCertificate = async () => {
  if (config.TLS_CERT) return { cert: readSetting('TLS_CERT'), key: readSetting('TLS_KEY') };
  const { cert, key, authority } = await chooseGenerated();
  const authorityFile = dataPath('tls', 'authority.crt');
  // Nothing is written unless it changed, so that the server also starts on a full disk.
  const pem = `${authority}\n`;
  const replaced = String(readOrCreate(authorityFile, () => pem)) !== pem;
  if (replaced) replaceFile(authorityFile, pem);
  const certificate = new X509Certificate(cert);
  return {
    cert,
    key,
    generated: { authorityFile, replaced, expiresAt: Date.parse(certificate.validTo), covers: (name) => covers(certificate, name) },
  };
};
