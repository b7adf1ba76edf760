import { FOCUS_AREAS } from '@fitness/exercises';
import { type, type Out, type Type } from 'arktype';
import { isStorableText } from '../primitives';

type TextSchema = Type<(In: string) => Out<string>>;

/** For one line of typed text. The server reports `expected`, and a form shows `message` beside its field. */
export function createLineSchema(maxLength: number): TextSchema {
  return type.string
    .pipe((text) => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .narrow((text, context) => {
      if (text === '') return context.reject({ expected: 'non-empty', message: 'Fill in this field' });
      if (text.length > maxLength) {
        return context.reject({
          expected: `at most ${maxLength} characters`,
          message: `Use at most ${maxLength} characters`,
        });
      }
      return (
        (isStorableText(text) && !/\p{Control}/u.test(text)) ||
        context.reject({ expected: 'free of control characters', message: 'Remove the hidden control characters' })
      );
    });
}

/** Reads blank text as null. `schema.or('null')` would pass null to the predicate of `schema`. */
export function createOptionalSchema(schema: TextSchema): Type<(In: string | null) => Out<string | null>> {
  return type('string | null').pipe((text) => (text?.trim() ? schema(text) : null));
}

export const nameSchema = createLineSchema(100);

export const focusAreaSchema = type.enumerated(...FOCUS_AREAS);

/** From 0 to 1. Null means that there is nothing to calculate it from. */
export const fractionSchema = type('0 <= number <= 1').or('null');

export const countSchema = type('number.integer >= 0');
