import { readFile } from 'node:fs/promises';

export const NEWSLETTER_BRIEF = {
  name: 'Newsletter brief.pdf',
  mimeType: 'application/pdf',
  buffer: await readFile(new URL('./newsletterBrief.pdf', import.meta.url)),
};
