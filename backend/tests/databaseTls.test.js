import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { after, test } from 'node:test';
import { TLSSocket } from 'node:tls';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { noop } from 'es-toolkit';
import { createTestDatabase } from './helpers/testDatabase.js';

const MIGRATE_PATH = fileURLToPath(new URL('../src/scripts/migrate.js', import.meta.url));
const CERTIFICATE_PATH = fileURLToPath(new URL('helpers/localhost.pem', import.meta.url));

const pem = await readFile(CERTIFICATE_PATH);
const database = await createTestDatabase();

/** Accepts PostgreSQL's request for TLS, as a managed database with a private CA does, and forwards the rest. */
function terminateTls(socket) {
  const { hostname, port } = new URL(database.url);
  socket.once('data', () => {
    socket.write('S');
    const tlsSocket = new TLSSocket(socket, { isServer: true, cert: pem, key: pem });
    pipeline(tlsSocket, net.connect(port || 5432, hostname), tlsSocket, noop);
  });
}

const proxy = net.createServer(terminateTls);
await once(proxy.listen(0, 'localhost'), 'listening');
after(() => {
  proxy.close();
  return database.dropDatabase();
});

function runMigrations(parameters) {
  const url = new URL(database.url);
  url.host = `localhost:${proxy.address().port}`;
  url.search = new URLSearchParams(parameters);
  return promisify(execFile)(process.execPath, [MIGRATE_PATH], { env: { DATABASE_URL: url.href } });
}

test('connects to a database with a private CA when sslrootcert names it', async () => {
  const { stdout } = await runMigrations({ sslmode: 'verify-full', sslrootcert: CERTIFICATE_PATH });

  assert.match(stdout, /^Applied 001_/);
});

test('names the certificate error for sslmode=require without sslrootcert', async () => {
  await assert.rejects(runMigrations({ sslmode: 'require' }), {
    stderr: /DATABASE_URL: cannot connect .*self-signed certificate/,
  });
});
