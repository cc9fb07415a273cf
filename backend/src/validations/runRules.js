import { isUndefined, omitBy } from 'es-toolkit';
import { matchedData, validationResult } from 'express-validator';

/** An optional rule accepts an absent field, but express-validator would still await each of its steps. */
function isApplicable(rule, sources) {
  const { optional, locations, fields } = rule.builder.build();
  return !optional || sources[locations[0]]?.[fields[0]] !== undefined;
}

/**
 * Runs `rules` on `sources`, which is `{params, query, body}`. Each rule must name one top-level field of one
 * source. Returns the sanitized `values`, valid or not, and express-validator's `errors`.
 */
export async function runRules(rules, sources) {
  for (const rule of rules) if (isApplicable(rule, sources)) await rule.run(sources);

  // Without `includeOptionals`, a null that clears a field would be dropped.
  const values = matchedData(sources, { includeOptionals: true, onlyValidData: false });
  return { values: omitBy(values, isUndefined), errors: validationResult(sources) };
}
