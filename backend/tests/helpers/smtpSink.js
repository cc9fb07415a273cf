import { once } from 'node:events';
import { noop } from 'es-toolkit';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export function createSmtpError(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

/**
 * Starts an SMTP server on a free loopback port that parses each message into `mails`. It refuses the
 * recipients in `unknownRecipients`. `serverOptions` are those of smtp-server.
 */
export async function startSmtpSink(serverOptions) {
  const sink = { mails: [], isAvailable: true, refusedConnectionCount: 0, unknownRecipients: new Set() };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (sink.isAvailable) return callback();
      sink.refusedConnectionCount += 1;
      callback(createSmtpError(421, 'Service unavailable'));
    },
    onRcptTo({ address }, _session, callback) {
      callback(sink.unknownRecipients.has(address) ? createSmtpError(550, 'No such user') : null);
    },
    async onData(stream, _session, callback) {
      sink.mails.push(await simpleParser(stream));
      callback();
    },
    ...serverOptions,
  });
  // A client that disconnects during a transaction or a TLS handshake raises this event.
  server.on('error', noop);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(sink, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stopSink: () => new Promise((resolve) => server.close(resolve)),
  });
}
