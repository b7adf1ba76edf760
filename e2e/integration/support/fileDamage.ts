import fc from 'fast-check';

/** Offsets are in millionths of the file's size. */
export type FileDamage =
  | { kind: 'zeroed' }
  | { kind: 'truncated'; offset: number }
  | { kind: 'overwritten'; patches: { offset: number; bytes: Uint8Array }[] };

const OFFSET_SCALE = 1_000_000;

const offsetArbitrary = fc.noBias(fc.nat(OFFSET_SCALE - 1));
const patchArbitrary = fc.record({ offset: offsetArbitrary, bytes: fc.uint8Array({ minLength: 1, maxLength: 16 }) });

export const FILE_DAMAGE_ARBITRARIES: Record<FileDamage['kind'], fc.Arbitrary<FileDamage>> = {
  zeroed: fc.constant({ kind: 'zeroed' }),
  truncated: offsetArbitrary.map((offset) => ({ kind: 'truncated', offset })),
  overwritten: fc
    .array(patchArbitrary, { minLength: 1, maxLength: 6 })
    .map((patches) => ({ kind: 'overwritten', patches })),
};

function overwriteBytes(content: Uint8Array, patches: { offset: number; bytes: Uint8Array }[]): Uint8Array {
  // Most of a small SQLite file is unused zero bytes, where a patch would have no effect.
  const usedIndexes: number[] = [];
  content.forEach((byte, index) => byte !== 0 && usedIndexes.push(index));
  const result = Uint8Array.from(content);
  for (const { offset, bytes } of patches) {
    const index = usedIndexes[Math.floor((offset / OFFSET_SCALE) * usedIndexes.length)] ?? 0;
    result.set(bytes.subarray(0, result.length - index), index);
  }
  return result;
}

export function applyFileDamage(content: Uint8Array, damage: FileDamage): Uint8Array {
  switch (damage.kind) {
    case 'zeroed':
      return new Uint8Array(content.length);
    case 'truncated':
      return content.slice(0, Math.floor((damage.offset / OFFSET_SCALE) * content.length));
    case 'overwritten':
      return overwriteBytes(content, damage.patches);
  }
}
