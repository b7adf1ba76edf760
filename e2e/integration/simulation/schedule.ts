import fc from 'fast-check';
import { FILE_DAMAGE_ARBITRARIES, type FileDamage } from '../support/fileDamage';
import { NETWORK_FAULTS, type NetworkFault } from './networkFaults';

export type Action =
  | { kind: 'saveSession' | 'saveCheckpoint' | 'saveAssessment' | 'savePainReport' | 'addPainDetails' }
  | { kind: 'changePreference' | 'syncNow' | 'expireToken' }
  | { kind: 'advanceClock'; durationMs: number }
  /** `journalDamages` applies to the journal's files, newest first. */
  | { kind: 'relaunch'; databaseDamage: FileDamage | null; journalDamages: (FileDamage | null)[] };

export interface Step {
  action: Action;
  /** Applied to the step's requests in rotation. Null delivers the request. */
  networkFaults: (NetworkFault | null)[];
  /** The process is killed when it has made this many writes in the step and attempts another. */
  writeLimit: number | null;
}

const fileDamageArbitrary = fc.oneof(...Object.values(FILE_DAMAGE_ARBITRARIES));

const actionArbitrary: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      kind: fc.constantFrom('saveSession', 'saveCheckpoint', 'saveAssessment', 'savePainReport', 'addPainDetails'),
    }),
  },
  { weight: 2, arbitrary: fc.record({ kind: fc.constantFrom('changePreference', 'syncNow', 'expireToken') }) },
  fc.record({ kind: fc.constant('advanceClock'), durationMs: fc.constantFrom(30_000, 600_000, 86_400_000) }),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('relaunch'),
      databaseDamage: fc.option(fileDamageArbitrary, { freq: 3 }),
      journalDamages: fc.array(fc.option(fileDamageArbitrary, { freq: 2 }), { maxLength: 4 }),
    }),
  },
);

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  action: actionArbitrary,
  networkFaults: fc.array(fc.option(fc.constantFrom(...NETWORK_FAULTS), { freq: 3 }), { minLength: 1, maxLength: 4 }),
  writeLimit: fc.option(fc.nat(7), { freq: 2 }),
});

export const scheduleArbitrary = fc.noBias(fc.array(stepArbitrary, { minLength: 1, maxLength: 14, size: 'max' }));
