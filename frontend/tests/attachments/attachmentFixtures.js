import { pressButton } from '../helpers/interactions';

export const DOCUMENT = {
  uri: 'content://documents/1',
  name: 'Brief.pdf',
  mimeType: 'application/pdf',
  size: 2048,
};
export const UPLOADED_FILE = { url: '/media/1', name: 'Brief.pdf', size: 2048 };
export const STORED_FILE = { url: '/media/stored', name: 'Offer.pdf', size: 4096 };

export async function attachDocuments({ fileTransfer }, documents = [DOCUMENT]) {
  fileTransfer.setNextDocuments(documents);
  await pressButton('Attach a photo or file');
  await pressButton('Choose a file');
}
