import { pick } from 'es-toolkit';
import { ROUTE_TABLE } from './routeTable.js';

const PATH_PARAMETER_PATTERN = /:(\w+)/g;

/** Returns the valid `{params, query, body}` of `route` for a scenario. */
export function buildRouteInput(route, scenario) {
  const { query, body } = ROUTE_TABLE[route];
  const parameterNames = Array.from(route.matchAll(PATH_PARAMETER_PATTERN), ([, name]) => name);
  return {
    params: pick(scenario.params, parameterNames),
    query: query?.(scenario) ?? {},
    body: body?.(scenario),
  };
}

export function sendRouteInput(caller, route, { params, query, body }) {
  const [method, pathPattern] = route.split(' ');
  const path = pathPattern.replace(PATH_PARAMETER_PATTERN, (_match, name) =>
    encodeURIComponent(params[name]),
  );
  const request = caller[method.toLowerCase()](path).query(query);
  const { file } = ROUTE_TABLE[route];
  return file ? request.attach('file', file, 'photo.jpg') : request.send(body);
}

export function callRoute(caller, route, scenario) {
  return sendRouteInput(caller, route, buildRouteInput(route, scenario));
}

/** Returns the `{location, name}` of each field that `route` accepts. */
export function listRouteFields(route, scenario) {
  return Object.entries(buildRouteInput(route, scenario)).flatMap(([location, values = {}]) =>
    Object.keys(values).map((name) => ({ location, name })),
  );
}

/** Sends the valid input of `route` as the admin, with `value` in one field. */
export function sendRouteField(scenario, route, { location, name }, value) {
  const input = buildRouteInput(route, scenario);
  return sendRouteInput(scenario.admin, route, {
    ...input,
    [location]: { ...input[location], [name]: value },
  });
}
