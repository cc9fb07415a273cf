import { readBody, uploadTestFile } from './records.js';

export function postRelease(admin, project, fields) {
  return admin.post(`/projects/${project.id}/releases`).send({ title: 'Version 1.0', ...fields });
}

/** Unless `fields` has `files`, the release holds the one file `Handbook.pdf`. */
export async function createTestRelease(admin, project, fields = {}) {
  const files = fields.files ?? [await uploadTestFile(admin)];
  return readBody(postRelease(admin, project, { ...fields, files }));
}

export function updateTestRelease(admin, release, fields) {
  return readBody(admin.patch(`/releases/${release.id}`).send(fields));
}

export function getReleaseFilePath(release, fileName = release.files[0].name) {
  return `/releases/${release.id}/files/${encodeURIComponent(fileName)}`;
}
