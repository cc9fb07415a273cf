import { sendRecordedDownload } from '../media/fileResponse.js';
import * as releaseService from '../services/release.service.js';

export async function listReleases({ membership, input }, response) {
  const { projectId, ...page } = input;
  response.json(await releaseService.listReleases(membership, projectId, page));
}

export async function getRelease({ membership, input }, response) {
  response.json(await releaseService.getRelease(membership, input.releaseId));
}

export async function createRelease({ membership, input }, response) {
  const { projectId, ...fields } = input;
  response.status(201).json(await releaseService.createRelease(membership, projectId, fields));
}

export async function updateRelease({ membership, input }, response) {
  const { releaseId, ...fields } = input;
  response.json(await releaseService.updateRelease(membership, releaseId, fields));
}

export async function deleteRelease({ membership, input }, response) {
  await releaseService.deleteRelease(membership, input.releaseId);
  response.status(204).end();
}

export async function listDownloads({ membership, input }, response) {
  const { releaseId, ...page } = input;
  response.json(await releaseService.listDownloads(membership, releaseId, page));
}

export async function downloadFile({ membership, input }, response) {
  await sendRecordedDownload(response, await releaseService.getFileDownload(membership, input));
}
