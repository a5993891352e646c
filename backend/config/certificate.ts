import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { isIP } from 'node:net';
import path from 'node:path';
import { addDays } from 'date-fns/addDays';
import { ownUrls } from './address';
import { writeWhole } from './files';
import type { Settings } from './settings';

export interface Certificate {
  /** The certificate and its private key. */
  pem: string;
  fingerprint: string;
}

// Apple's systems refuse a certificate that lasts over 825 days, or that lacks alternative names or a stated use.
const LIFETIME_DAYS = 365;
const RENEW_DAYS_BEFORE = 30;

async function makeCertificate(hosts: string[]): Promise<string> {
  // Loaded only now, since most servers never need it.
  const { generate } = await import('selfsigned');
  const made = await generate([{ name: 'commonName', value: 'Church Camp Organizer' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    // A phone's clock may be behind.
    notBeforeDate: addDays(new Date(), -1),
    notAfterDate: addDays(new Date(), LIFETIME_DAYS),
    extensions: [
      { name: 'basicConstraints', cA: false },
      { name: 'keyUsage', digitalSignature: true },
      { name: 'extKeyUsage', serverAuth: true },
      {
        name: 'subjectAltName',
        altNames: hosts.map((host) => (isIP(host) ? { type: 7, ip: host } : { type: 2, value: host })),
      },
    ],
  });
  return `${made.cert}\n${made.private}\n`;
}

function stillServes(pem: string, hosts: string[]): boolean {
  const certificate = new X509Certificate(pem);
  return (
    new Date(certificate.validTo) > addDays(new Date(), RENEW_DAYS_BEFORE) &&
    hosts.every((host) => (isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host)))
  );
}

/** It is kept across restarts, so that each browser warns only once. */
export async function loadCertificate(settings: Settings): Promise<Certificate> {
  const file = path.join(settings.dataDir, 'lan-certificate.pem');
  const urls = [settings.publicUrl ?? [], ownUrls(settings, settings.port)].flat();
  const hosts = urls.map((url) => new URL(url).hostname.replace(/^\[|\]$/g, ''));
  if (!existsSync(file) || !stillServes(await readFile(file, 'utf8'), hosts))
    await writeWhole(file, await makeCertificate(hosts));
  const pem = await readFile(file, 'utf8');
  return { pem, fingerprint: new X509Certificate(pem).fingerprint256 };
}
