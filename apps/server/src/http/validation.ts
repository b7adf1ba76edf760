import { MAX_BODY_DEPTH, MAX_KEYS_PER_OBJECT } from '@fitness/api-contract';
import { type, type ArkError, type Type } from 'arktype';
import type { FastifySchemaCompiler } from 'fastify';
import { ApiError } from './ApiError';

const MAX_REPORTED_PROBLEMS = 5;

/** Runs before the schema, which would recurse through any depth and collect an error for every key. */
function findStructureProblem(value: unknown, depth = 1): string | null {
  if (typeof value !== 'object' || value === null) return null;
  if (depth > MAX_BODY_DEPTH) return `must be nested at most ${MAX_BODY_DEPTH} levels deep`;
  const children: unknown[] = Object.values(value);
  if (!Array.isArray(value) && children.length > MAX_KEYS_PER_OBJECT) {
    return `must have at most ${MAX_KEYS_PER_OBJECT} keys per object`;
  }
  for (const child of children) {
    const problem = findStructureProblem(child, depth + 1);
    if (problem) return problem;
  }
  return null;
}

/** The `expected` text of a union's error quotes the input; that of its branches does not. */
function listLeafErrors(error: ArkError): ArkError[] {
  return error.hasCode('union') || error.hasCode('intersection') ? error.errors.flatMap(listLeafErrors) : [error];
}

/** Names the field and its rule. A key that the schema does not declare is input, and is written as `*`. */
function describeProblem(error: ArkError, declaredKeys: Set<PropertyKey>): string {
  const leafErrors = listLeafErrors(error);
  const maxPathLength = Math.max(...leafErrors.map(({ path }) => path.length));
  const deepestError = leafErrors.find(({ path }) => path.length === maxPathLength) ?? error;
  const segments = Array.from(deepestError.path, (key) => {
    if (typeof key === 'number') return `[${key}]`;
    return declaredKeys.has(key) ? `.${String(key)}` : '.*';
  });
  const rules = leafErrors
    .filter(({ propString }) => propString === deepestError.propString)
    .map(({ expected }) => expected);
  return `${segments.join('')} must be ${[...new Set(rules)].join(error.hasCode('union') ? ' or ' : ' and ')}`;
}

/** Validates one part of a request, and drops the keys that `schema` does not declare. */
export const compileValidator: FastifySchemaCompiler<Type> = ({ schema, httpPart }) => {
  const validate = schema.onDeepUndeclaredKey('delete');
  const declaredKeys = new Set([...schema.select('required'), ...schema.select('optional')].map(({ key }) => key));

  return (input: unknown) => {
    const structureProblem = findStructureProblem(input);
    if (structureProblem) return { error: new ApiError(400, 'invalidRequest', `${httpPart} ${structureProblem}`) };

    const value = validate(input);
    if (!(value instanceof type.errors)) return { value };
    const problems = value
      .slice(0, MAX_REPORTED_PROBLEMS)
      .map((error) => `${httpPart}${describeProblem(error, declaredKeys)}`);
    return { error: new ApiError(400, 'invalidRequest', problems.join('; ')) };
  };
};
