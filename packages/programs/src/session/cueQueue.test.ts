import { expect, it } from 'vitest';
import { EMPTY_CUE_QUEUE, enqueueCue, releaseCue, type SpokenCue } from './cueQueue';

const FIRST_COUNT: SpokenCue = { kind: 'count', text: '1' };
const SECOND_COUNT: SpokenCue = { kind: 'count', text: '2' };
const HINT: SpokenCue = { kind: 'position', text: 'Step back' };

const queueAfterFirstCount = releaseCue(enqueueCue(EMPTY_CUE_QUEUE, FIRST_COUNT, 0), 0);

it('releases the first cue at once', () => {
  expect(queueAfterFirstCount.released?.text).toBe('1');
});

it.each([
  [1999, '1'],
  [2000, '2'],
])('throttles to one cue in 2 s: at %i ms the released cue is "%s"', (nowMs, expectedText) => {
  const queue = enqueueCue(queueAfterFirstCount, SECOND_COUNT, 1000);

  expect(releaseCue(queue, nowMs).released?.text).toBe(expectedText);
});

it.each([
  [HINT, SECOND_COUNT],
  [SECOND_COUNT, HINT],
])('releases the more important of %o and %o', (firstCue, secondCue) => {
  const queue = enqueueCue(enqueueCue(queueAfterFirstCount, firstCue, 1000), secondCue, 1500);

  expect(releaseCue(queue, 2000)).toMatchObject({ released: { text: 'Step back' }, pending: null });
});

it('drops a cue that has become stale', () => {
  const queue = enqueueCue(queueAfterFirstCount, { kind: 'guidance', text: 'Good. Stand tall' }, 1000);

  expect(releaseCue(queue, 2000)).toEqual(queueAfterFirstCount);
});
