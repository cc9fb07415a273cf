import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on a free loopback port that parses each message into `mails`. */
export async function startSmtpSink() {
  const sink = { mails: [], isAvailable: true, refusedConnectionCount: 0 };

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onConnect(_session, callback) {
      if (sink.isAvailable) return callback();
      sink.refusedConnectionCount += 1;
      callback(Object.assign(new Error('Service unavailable'), { responseCode: 421 }));
    },
    async onData(stream, _session, callback) {
      sink.mails.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return Object.assign(sink, {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stopSink: () => new Promise((resolve) => server.close(resolve)),
  });
}
