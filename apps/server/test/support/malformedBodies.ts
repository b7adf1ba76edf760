/** Part of the malformed values, so that a test can tell whether a response quotes its input. */
export const MARKER = 'ECHOMARKER';

const PLACEHOLDER = '<replacement>';
const NESTING_DEPTH = 20_000;
const LONG_ARRAY_BYTES = 400_000;

export interface MalformedBody {
  /** Such as `body.results[0].side`. */
  fieldPath: string;
  json: string;
}

/** Returns JSON texts that no schema accepts in place of `value`. JSON.stringify cannot produce all of them. */
function listReplacements(value: unknown): string[] {
  const deepArray = `${'['.repeat(NESTING_DEPTH)}"${MARKER}"${']'.repeat(NESTING_DEPTH)}`;
  const common = [deepArray, `"${MARKER}\\u0000"`, `"${MARKER}\\ud800"`];
  const wrongContainers = [`{"${MARKER}": 1}`, `["${MARKER}"]`];
  if (Array.isArray(value)) {
    const [element = null] = value;
    const elementCount = Math.floor(LONG_ARRAY_BYTES / `${JSON.stringify(element)},`.length);
    return [...common, '7', JSON.stringify(Array(elementCount).fill(element))];
  }
  if (typeof value === 'number')
    return [...common, ...wrongContainers, 'true', '1e999', '1e300', '-1e300', '4294967296'];
  if (typeof value === 'object') return [...common, 'true'];

  const text = String(value);
  const impossibleDates = ['2027-02-31', '2027-13-01', '0000-01-01', '+275760-09-13'].map(
    (date) => `"${date}${text.slice(10)}"`,
  );
  return [...common, ...wrongContainers, '7', ...(/^\d{4}-\d\d-\d\d/.test(text) ? [...impossibleDates, '"2027"'] : [])];
}

/** Yields a copy of `value` for each field at any depth, in which that field is `PLACEHOLDER`. */
function* listTemplates(
  value: unknown,
  path: string,
): Generator<{ fieldPath: string; field: unknown; template: unknown }> {
  yield { fieldPath: path, field: value, template: PLACEHOLDER };
  if (typeof value !== 'object' || value === null) return;
  for (const [key, child] of Object.entries(value)) {
    for (const entry of listTemplates(child, Array.isArray(value) ? `${path}[${key}]` : `${path}.${key}`)) {
      const template = Array.isArray(value)
        ? value.with(Number(key), entry.template)
        : { ...value, [key]: entry.template };
      yield { ...entry, template };
    }
  }
}

/**
 * Returns variants of `validBody` in which one field has a wrong type, a huge number, an impossible date, NUL, an
 * unpaired surrogate, deep nesting or too many elements.
 */
export function listMalformedBodies(validBody: object): MalformedBody[] {
  return [...listTemplates(validBody, 'body')].flatMap(({ fieldPath, field, template }) =>
    listReplacements(field).map((replacement) => ({
      fieldPath,
      json: JSON.stringify(template).replace(`"${PLACEHOLDER}"`, replacement),
    })),
  );
}
