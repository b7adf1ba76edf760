import type { Movement } from '../movement';

const UPRIGHT_PHONE = 'Prop your phone upright on a bench or chair.';
const SIDEWAYS_PHONE = 'Prop your phone on its side, on the floor.';

export const PLACEMENTS = {
  standingSide: { title: 'Stand about two steps back, side-on', stepCount: 2, detail: UPRIGHT_PHONE },
  standingFront: { title: 'Stand two steps back, facing the phone', stepCount: 2, detail: UPRIGHT_PHONE },
  reachingSide: { title: 'Stand about three steps back, side-on', stepCount: 3, detail: UPRIGHT_PHONE },
  reachingFront: { title: 'Stand three steps back, facing the phone', stepCount: 3, detail: UPRIGHT_PHONE },
  kneelingSide: { title: 'Kneel about two steps back, side-on', stepCount: 2, detail: UPRIGHT_PHONE },
  seatedFront: { title: 'Sit two steps back, facing the phone', stepCount: 2, detail: UPRIGHT_PHONE },
  lyingSide: { title: 'Lie about two steps back, side-on', stepCount: 2, detail: SIDEWAYS_PHONE },
  lyingFront: { title: 'Lie two steps back, facing the phone', stepCount: 2, detail: SIDEWAYS_PHONE },
  floorSide: { title: 'Set up about two steps back, side-on', stepCount: 2, detail: SIDEWAYS_PHONE },
} satisfies Record<string, Movement['placement']>;
