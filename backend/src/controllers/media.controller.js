import { sendStoredFile } from '../media/fileResponse.js';
import * as mediaService from '../services/media.service.js';

export async function createMedia({ membership, input, file }, response) {
  response.status(201).json(await mediaService.createMedia(membership, file, input));
}

export async function getMedia({ membership, input }, response) {
  sendStoredFile(response, await mediaService.getVisibleMediaFile(membership, input.mediaId, input.variant));
}

export async function deleteUpload({ membership, input }, response) {
  await mediaService.deleteUpload(membership, input.uploadId);
  response.status(204).end();
}
