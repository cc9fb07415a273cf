import * as workspaceService from '../services/workspace.service.js';

export async function listWorkspaces({ membership }, response) {
  response.json(await workspaceService.listWorkspaces(membership));
}

export async function createWorkspace({ membership, input }, response) {
  response.status(201).json(await workspaceService.createWorkspace(membership, input));
}

export async function updateWorkspace({ membership, input }, response) {
  const { workspaceId, ...fields } = input;
  response.json(await workspaceService.updateWorkspace(membership, workspaceId, fields));
}

export async function deleteWorkspace({ membership, input }, response) {
  await workspaceService.deleteWorkspace(membership, input.workspaceId);
  response.status(204).end();
}
