import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';
import { newId } from '@/backend/models/ids';
import { initdbPath } from './programs';

const NOBODY = 65534;

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway cluster on loopback. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'camp-postgres-'));
  // PostgreSQL refuses to run as root.
  const owner = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (owner.uid) chownSync(folder, NOBODY, NOBODY);
  const run = (program, ...args) =>
    execFileSync(path.join(path.dirname(initdbPath), program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: 'pipe',
    });

  const port = await freePort();
  run('initdb', '-U', 'camp', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable ? 'on' : 'off'}`;
  run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', options, 'start');
  return {
    url: `postgres://camp@127.0.0.1:${port}`,
    stop() {
      run('pg_ctl', '-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

export async function runSql(url, statement) {
  const client = new Client(url).on('error', () => undefined);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

export async function createDatabase(clusterUrl) {
  const name = `camp_${newId().toLowerCase()}`;
  await runSql(`${clusterUrl}/postgres`, `create database ${name}`);
  return `${clusterUrl}/${name}`;
}

/** A link to a database that can freeze: connections stay open, and nothing passes either way. */
export async function freezableLink(databaseUrl) {
  const url = new URL(databaseUrl);
  const { port } = url;
  const sockets = new Set();
  let isFrozen = false;
  const link = createServer({ allowHalfOpen: true }, (near) => {
    const far = connect(port, '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('data', (bytes) => to.write(bytes)).on('error', () => to.destroy());
      from.on('end', () => isFrozen || to.end());
      if (isFrozen) from.pause();
    }
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  url.port = link.address().port;
  return {
    url: url.href,
    setFrozen(frozen) {
      isFrozen = frozen;
      for (const socket of sockets) socket[frozen ? 'pause' : 'resume']();
    },
    close() {
      link.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}
