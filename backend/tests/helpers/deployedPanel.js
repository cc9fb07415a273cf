import { randomUUID } from 'node:crypto';
import { createDeployment } from './deployment.js';
import { createHttpClient } from './httpClient.js';
import { createTestProject, createTestTicket, readBody } from './records.js';
import { waitUntil } from './waitUntil.js';

/** Signs up an admin with a project and a ticket. */
export async function createDeployedPanel(server, email = 'olga@example.com') {
  const credentials = { email, password: randomUUID() };
  const { token } = await readBody(createHttpClient(server.url).post('/auth/signup').send(credentials));
  const admin = { ...credentials, token, ...createHttpClient(server.url, token) };
  const project = await createTestProject(admin);
  const ticket = await createTestTicket(admin, project);

  return { admin, project, ticket };
}

/** Starts a production server for one test, with one panel. The sign-up's mail is removed from the sink. */
export async function deployTestPanel(testContext, { settings, maxFileBlocks } = {}) {
  const deployment = await createDeployment();
  testContext.after(deployment.destroyDeployment);
  const server = await deployment.startServer(settings, { maxFileBlocks });
  const panel = await createDeployedPanel(server);
  await waitUntil(() => deployment.smtpSink.mails.shift());

  return { deployment, server, ...panel };
}
