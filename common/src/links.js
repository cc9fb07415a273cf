// A link is `{target, ...params}`. Its web form is `<server>/open#<target>?<params>`, and that page opens its app
// form, `kwitek://<target>?<params>`. A browser sends no fragment, so no code, token or id reaches a log.
import { NOTIFICATION_TEMPLATES } from './notifications.js';

export const APP_URL_PREFIX = 'kwitek://';
export const LINK_PAGE_PATH = '/open';

const PARAM_NAMES_BY_TARGET = {
  invite: { required: ['code'], optional: ['emailToken', 'hasAccount'] },
  'reset-password': { required: ['code', 'email'] },
  'confirm-email': { required: ['code', 'email'] },
  profile: { required: [] },
  ticket: { required: ['panelId', 'targetId'], optional: ['commentId', 'isInternal'] },
  meeting: { required: ['panelId', 'targetId'] },
  proposal: { required: ['panelId', 'targetId'] },
  chat: { required: ['panelId', 'projectId'] },
  goals: { required: ['panelId', 'projectId'] },
  releases: { required: ['panelId', 'projectId'] },
  calendar: { required: [], optional: ['panelId'] },
  notifications: { required: ['panelId'] },
};
const FLAG_NAMES = ['hasAccount', 'isInternal'];
// Anyone can write a link, and the app puts its ids into request paths.
const IDENTIFIER_PATTERN = /^[\w-]+$/;

/** Takes a notification or a push's `data`. A newer server can send a template that an app does not know. */
export function getNotificationLink({ template, panelId, projectId, targetId, params }) {
  const target = NOTIFICATION_TEMPLATES[template]?.target ?? 'notifications';
  const isInternal = params?.isInternal ?? template === 'internal_note';
  return { target, panelId, projectId, targetId, commentId: params?.commentId, isInternal };
}

/** Leaves out the values of `link` that its target does not take. */
export function buildWebUrl(serverUrl, link) {
  const { required, optional = [] } = PARAM_NAMES_BY_TARGET[link.target];
  const names = [...required, ...optional].filter((name) => link[name]);
  const query = new URLSearchParams(names.map((name) => [name, link[name]])).toString();
  return `${serverUrl.replace(/\/$/, '')}${LINK_PAGE_PATH}#${link.target}${query && `?${query}`}`;
}

function parseParam(name, value) {
  if (FLAG_NAMES.includes(name)) return value === 'true';
  return value && (name === 'email' || IDENTIFIER_PATTERN.test(value)) ? value : undefined;
}

/** Returns the link, or null if `url` has another scheme, an unknown target or lacks a required parameter. */
export function parseAppUrl(url) {
  if (!url.startsWith(APP_URL_PREFIX)) return null;
  const [target, query] = url.slice(APP_URL_PREFIX.length).split(/\/?\?|\/$/);
  if (!Object.hasOwn(PARAM_NAMES_BY_TARGET, target)) return null;

  const { required, optional = [] } = PARAM_NAMES_BY_TARGET[target];
  const searchParams = new URLSearchParams(query);
  const params = Object.fromEntries(
    [...required, ...optional].map((name) => [name, parseParam(name, searchParams.get(name))]),
  );
  return required.every((name) => params[name]) ? { target, ...params } : null;
}
