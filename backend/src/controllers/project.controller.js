import * as projectService from '../services/project.service.js';

export async function listProjects({ membership, input }, response) {
  response.json(await projectService.listProjects(membership, input));
}

export async function getProject({ membership, input }, response) {
  response.json(await projectService.getVisibleProject(membership, input.projectId));
}

export async function createProject({ membership, input }, response) {
  response.status(201).json(await projectService.createProject(membership, input));
}

export async function updateProject({ membership, input }, response) {
  const { projectId, ...fields } = input;
  response.json(await projectService.updateProject(membership, projectId, fields));
}

export async function updateNotificationSettings({ membership, input }, response) {
  const { projectId, ...fields } = input;
  response.json(await projectService.updateNotificationSettings(membership, projectId, fields));
}

export async function deleteProject({ membership, input }, response) {
  await projectService.deleteProject(membership, input.projectId, input.confirmName);
  response.status(204).end();
}
