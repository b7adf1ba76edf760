import { MAX_BODY_DEPTH, MAX_KEYS_PER_OBJECT } from '@fitness/api-contract';
import { scope, type, type ArkError, type Type } from 'arktype';
import type { FastifySchemaCompiler } from 'fastify';
import { ApiError } from './ApiError';

const MAX_REPORTED_PROBLEMS = 5;

// By default arktype copies its input before it drops a key or normalises a value, which a request does not need.
const inPlaceScope = scope({}, { clone: false });

interface Problem {
  path: readonly PropertyKey[];
  /** Completes "... must be". It never quotes the input. */
  expected: string;
}

/** Runs before the schema, which would recurse through any depth and collect an error for every key. */
function findStructureProblem(value: unknown, depth = 1): Problem | null {
  if (typeof value !== 'object' || value === null) return null;
  if (depth > MAX_BODY_DEPTH) return { path: [], expected: `nested at most ${MAX_BODY_DEPTH} levels deep` };
  const isArray = Array.isArray(value);
  // arktype accepts an array as an object whose keys are all optional.
  if (isArray && depth === 1) return { path: [], expected: 'an object' };
  if (!isArray && Object.keys(value).length > MAX_KEYS_PER_OBJECT) {
    return { path: [], expected: `an object with at most ${MAX_KEYS_PER_OBJECT} keys` };
  }
  for (const [key, child] of isArray ? value.entries() : Object.entries(value)) {
    const problem = findStructureProblem(child, depth + 1);
    if (problem) return { ...problem, path: [key, ...problem.path] };
  }
  return null;
}

/** The `expected` text of a union's error quotes the input; that of its branches does not. */
function listLeafErrors(error: ArkError): ArkError[] {
  return error.hasCode('union') || error.hasCode('intersection') ? error.errors.flatMap(listLeafErrors) : [error];
}

function convertToProblem(error: ArkError): Problem {
  const leafErrors = listLeafErrors(error);
  const [deepestError = error] = leafErrors.toSorted((first, second) => second.path.length - first.path.length);
  const rules = leafErrors
    .filter(({ propString }) => propString === deepestError.propString)
    .map(({ expected }) => expected);
  return { path: deepestError.path, expected: [...new Set(rules)].join(error.hasCode('union') ? ' or ' : ' and ') };
}

/** A key that the schema does not declare is input, and is written as `*`. */
function formatPath(path: Problem['path'], declaredKeys: Set<PropertyKey>): string {
  const segments = Array.from(path, (key) => {
    if (typeof key === 'number') return `[${key}]`;
    return declaredKeys.has(key) ? `.${String(key)}` : '.*';
  });
  return segments.join('');
}

/** Returns a function that validates its input and drops the keys that `schema` does not declare. */
function createParser(schema: Type): (input: unknown) => unknown {
  const parse = inPlaceScope.type(schema.onDeepUndeclaredKey('delete'));
  const hasTransforms = !schema.equals(schema.in);
  if (hasTransforms) return parse;
  // Dropping keys takes a second pass over every object, which most requests do not need.
  const exactSchema = schema.onDeepUndeclaredKey('reject');
  return (input) => (exactSchema.allows(input) ? input : parse(input));
}

/** Validates one part of a request. */
export const compileValidator: FastifySchemaCompiler<Type> = ({ schema, httpPart }) => {
  const parseInput = createParser(schema);
  const declaredKeys = new Set([...schema.select('required'), ...schema.select('optional')].map(({ key }) => key));

  function createRefusal(problems: Problem[]): { error: ApiError } {
    const sentences = problems.map(
      ({ path, expected }) => `${httpPart}${formatPath(path, declaredKeys)} must be ${expected}`,
    );
    return { error: new ApiError(400, 'invalidRequest', sentences.join('; ')) };
  }

  return (input: unknown) => {
    const structureProblem = findStructureProblem(input);
    if (structureProblem) return createRefusal([structureProblem]);
    const value = parseInput(input);
    return value instanceof type.errors
      ? createRefusal(value.slice(0, MAX_REPORTED_PROBLEMS).map(convertToProblem))
      : { value };
  };
};
