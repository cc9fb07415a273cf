import * as ownMembershipService from '../services/ownMembership.service.js';
import * as panelService from '../services/panel.service.js';

export async function getPanel({ membership }, response) {
  response.json(await panelService.getPanel(membership));
}

export async function updatePanel({ membership, input }, response) {
  response.json(await panelService.updatePanel(membership, input));
}

export async function createPanel({ membership, input }, response) {
  response.status(201).json(await ownMembershipService.createOwnPanel(membership, input));
}
