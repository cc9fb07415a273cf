import * as panelService from '../services/panel.service.js';

export async function getPanel({ membership }, response) {
  response.json(await panelService.getPanel(membership));
}

export async function updatePanel({ membership, input }, response) {
  response.json(await panelService.updatePanel(membership, input));
}
