import { isUndefined, omitBy } from 'es-toolkit';
import { matchedData, validationResult } from 'express-validator';

/** `sources` is `{params, query, body}`. Returns the sanitized `values`, valid or not, and the `errors`. */
export async function runRules(rules, sources) {
  const applicableRules = rules.filter((rule) => !rule.isAbsent?.(sources));
  for (const rule of applicableRules) await rule.run(sources);

  // Without `includeOptionals`, a null that clears a field would be dropped.
  const values = matchedData(sources, { includeOptionals: true, onlyValidData: false });
  return { values: omitBy(values, isUndefined), errors: validationResult(sources) };
}
