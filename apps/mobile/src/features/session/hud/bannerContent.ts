import { getRejectionCue, HINT_TEXTS, type Cue, type PositionHint } from '@fitness/exercises';
import {
  isRangeLimited,
  isSetComplete,
  RANGE_LIMITED_TEXT,
  sumCounts,
  type SessionSet,
  type SessionState,
} from '@fitness/programs';
import type { LucideIcon } from 'lucide-react-native';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scan from 'lucide-react-native/icons/scan';
import Timer from 'lucide-react-native/icons/timer';
import { selectHint } from './hudSelectors';

export type BannerTone = 'warning' | 'accent' | 'neutral' | 'idle';

interface BannerContent {
  text: string;
  tone: BannerTone;
  icon?: LucideIcon;
  /** Whether the banner offers to skip the exercise. */
  hasSkipOffer?: boolean;
}

const DIRECTION_ICONS = { up: ChevronsUp, down: ChevronsDown };

const HINT_ICONS: Record<PositionHint, LucideIcon> = {
  stepIntoView: Scan,
  stepBack: Footprints,
  stepCloser: Scan,
  turnSideways: RotateCw,
  faceCamera: RotateCw,
  turnAround: RotateCw,
  getIntoPosition: PersonStanding,
  lowFrameRate: Gauge,
};

function createCueBanner({ text, direction }: Cue, tone: BannerTone): BannerContent {
  return { text, tone, icon: direction ? DIRECTION_ICONS[direction] : undefined };
}

function createRestBanner(previousSet: SessionSet | undefined): BannerContent {
  if (!previousSet || !isSetComplete(previousSet)) {
    return { text: previousSet?.item?.side === 'each' ? 'Side skipped' : 'Exercise skipped', tone: 'idle' };
  }
  const repCount = sumCounts(previousSet.prescribedCounts);
  const outcome = previousSet.item ? 'verified' : 'measured';
  return { text: `${repCount} of ${repCount} ${outcome}`, tone: 'neutral', icon: CircleCheck };
}

function createCountingBanner({ currentSet, rejection, status }: SessionState): BannerContent {
  if (rejection) return createCueBanner(getRejectionCue(currentSet.movement, rejection.rep.reason), 'warning');
  if (status.formFault) return createCueBanner(status.cue, 'warning');
  if (status.phase === 'start' || status.phase === 'moving') return createCueBanner(status.cue, 'neutral');
  if (currentSet.item?.holdSeconds) return { text: status.cue.text, tone: 'accent', icon: Timer };
  return createCueBanner(status.cue, 'accent');
}

export function selectBannerContent(state: SessionState): BannerContent {
  const { phase, pause, currentSet, previousSets } = state;
  if (phase === 'tracking' && !pause && isRangeLimited(currentSet)) {
    return { text: RANGE_LIMITED_TEXT, tone: 'warning', hasSkipOffer: true };
  }
  const hint = selectHint(state);
  if (hint) return { text: HINT_TEXTS[hint].banner, tone: 'warning', icon: HINT_ICONS[hint] };
  if (pause) return { text: 'Not counting', tone: 'idle' };
  if (phase === 'turnPhone') return { text: 'The clock is stopped', tone: 'idle' };
  if (phase === 'rest') return createRestBanner(previousSets.at(-1));
  if (phase === 'setComplete') return { text: 'Set complete', tone: 'accent', icon: CircleCheck };
  return createCountingBanner(state);
}
