import { getWaitSecondsLeft, REST_SECONDS, TURN_PHONE_TIMEOUT_SECONDS } from '@fitness/programs';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { Icon, ProgressRing } from '../../../../components';
import { useSession } from '../../store/SessionStoreContext';
import { CounterLayout, RING_SIZE, RING_STROKE_WIDTH } from './CounterLayout';
import { LargeCount } from './LargeCount';

const WAITS = {
  rest: { durationSeconds: REST_SECONDS, unit: 's rest', spokenUnit: 'seconds of rest', icon: Timer },
  turnPhone: {
    durationSeconds: TURN_PHONE_TIMEOUT_SECONDS,
    unit: 's to go',
    spokenUnit: 'seconds to go',
    icon: Smartphone,
  },
};

export function WaitCounter({ phase }: { phase: keyof typeof WAITS }): ReactNode {
  const { durationSeconds, unit, spokenUnit, icon } = WAITS[phase];
  const secondsLeft = useSession(getWaitSecondsLeft);
  const color = useSession((state) => (state.pause ? 'textSecondary' : 'text'));
  const ring = (
    <ProgressRing
      fraction={1 - secondsLeft / durationSeconds}
      size={RING_SIZE}
      strokeWidth={RING_STROKE_WIDTH}
      color="silver"
    >
      <Icon icon={icon} size={34} />
    </ProgressRing>
  );
  return (
    <CounterLayout
      renderHeadline={(box) => (
        <LargeCount value={secondsLeft} unit={unit} label={`${secondsLeft} ${spokenUnit}`} color={color} box={box} />
      )}
      detail={ring}
      detailWidth={RING_SIZE}
    />
  );
}
