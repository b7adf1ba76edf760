import { measureShinTilt } from '../../body/tiltMeasures';
import { defineAssessmentType } from '../define';
import { ankleRock } from '../exercises/ankleRock';
import { PLACEMENTS } from '../placements';

export const ankleLungeRange = defineAssessmentType({
  id: 'ankleLungeRange',
  name: 'Ankle lunge',
  instructions:
    'Kneel with one foot in front. Move that knee forward as far as it goes with your heel down. Pause, then ease back.',
  view: 'side',
  posture: 'floor',
  placement: PLACEMENTS.kneelingSide,
  isPerSide: true,
  landscapeOk: false,
  estSecondsPerRep: 6,
  stages: [
    {
      ...ankleRock.stages[0],
      angle: { name: 'Shin tilt', measure: measureShinTilt, joints: ['knee', 'ankle', 'toe'] },
      startDegrees: 5,
      targetDegrees: 25,
      ranges: [{ rangeId: 'shinTilt', measure: measureShinTilt }],
    },
  ],
  rule: ankleRock.rule,
});
