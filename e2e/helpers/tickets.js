import { clickButton, fillFields } from './controls.js';
import { openPhone, renderImage } from './index.js';

/** Opens the project of `createTestPanel` on a new phone. */
export async function openProject(member) {
  const phone = await openPhone(member);
  await clickButton(phone.page, /^Website,/);
  return phone;
}

export async function openTicket(member, ticket) {
  const phone = await openProject(member);
  await phone.page.getByRole('button', { name: `#${ticket.number} ${ticket.title}` }).click();
  return phone;
}

export async function sendComment(page, text) {
  await fillFields(page, { 'Write a comment': text });
  await clickButton(page, 'Send');
}

/** Picks `photoCount` photos from the gallery and waits for their uploads. */
export async function attachPhotos({ page, pickFiles }, photoCount) {
  const photos = Array(photoCount).fill(await renderImage('brokenCheckout'));
  await clickButton(page, 'Attach a photo or file');
  await pickFiles(page.getByRole('button', { name: 'Choose from gallery' }), photos);
  await page
    .getByRole('button', { name: 'Remove photo' })
    .nth(photoCount - 1)
    .waitFor();
}
