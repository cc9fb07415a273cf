// A request counts against a quota only while it holds a connection, so never while it streams a file.
import { runWithConnectionQuota } from '../config/connectionPool.js';

export function applyAddressQuota(request, _response, next) {
  runWithConnectionQuota(request.ip, next);
}

export function applyPanelQuota(request, _response, next) {
  runWithConnectionQuota(request.membership.panelId, next);
}
