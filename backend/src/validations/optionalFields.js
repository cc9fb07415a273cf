// Each function starts the chain of a top-level field that may be absent. It adds `isAbsent(sources)`, so that
// `runRules` can skip the chain: express-validator awaits every step even for an absent field.
import { body, query } from 'express-validator';

function addAbsenceCheck(chain, sourceName, fieldName) {
  return Object.assign(chain, { isAbsent: (sources) => sources[sourceName]?.[fieldName] === undefined });
}

export function selectOptionalBody(name) {
  return addAbsenceCheck(body(name).optional(), 'body', name);
}

/** The field may be absent or null. */
export function selectNullableBody(name) {
  return addAbsenceCheck(body(name).optional({ values: 'null' }), 'body', name);
}

export function selectOptionalQuery(name) {
  return addAbsenceCheck(query(name).optional(), 'query', name);
}
