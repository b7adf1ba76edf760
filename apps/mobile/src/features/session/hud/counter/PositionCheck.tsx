import type { ColorToken } from '@fitness/design-system';
import { HINT_TEXTS, VIEW_LABELS, type CheckState, type PositionHint } from '@fitness/exercises';
import type { ViewSize } from '@fitness/pose-estimation';
import { countVerifiedReps } from '@fitness/programs';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components';
import { useSession } from '../../store/SessionStoreContext';
import { fitWrappedFontSize, TIGHT_LINE_HEIGHT_EM } from '../textFit';
import { CounterLayout } from './CounterLayout';
import { RepCount } from './RepCount';
import { StatusLine } from './StatusLine';

const MAX_TITLE_FONT_SIZE = 64;
const CHECK_FONT_SIZE = 24;
const DETAIL_SIZE: ViewSize = { width: 120, height: 90 };

const CHECK_STYLES: Record<CheckState, { icon: LucideIcon; color: ColorToken; spokenText: string }> = {
  passed: { icon: CircleCheck, color: 'accent', spokenText: 'good' },
  failed: { icon: CircleAlert, color: 'warning', spokenText: 'needs a change' },
  pending: { icon: CircleDashed, color: 'textTertiary', spokenText: 'not checked yet' },
};

function CheckLine({ name, state }: { name: string; state: CheckState }): ReactNode {
  const { icon, color, spokenText } = CHECK_STYLES[state];
  return (
    <View accessible role="img" aria-label={`${name}: ${spokenText}`}>
      <StatusLine icon={icon} text={name} size={CHECK_FONT_SIZE} color={color} />
    </View>
  );
}

function Checklist(): ReactNode {
  const checks = useSession((state) => state.status.checks);
  const view = useSession((state) => state.currentSet.movement.view);
  return (
    <>
      <CheckLine name={VIEW_LABELS[view].check} state={checks.view} />
      <CheckLine name="Distance" state={checks.distance} />
      <CheckLine name="Start pose" state={checks.startPose} />
    </>
  );
}

function HintTitle({ title, box }: { title: string; box: ViewSize }): ReactNode {
  const fontSize = fitWrappedFontSize(title, box, MAX_TITLE_FONT_SIZE);
  return (
    <Text
      variant="display"
      size={fontSize}
      color="warning"
      style={{ lineHeight: Math.floor(fontSize * TIGHT_LINE_HEIGHT_EM) }}
    >
      {title}
    </Text>
  );
}

/** Once the set has a verified rep, the count replaces the checklist to show that it is kept. */
export function PositionCheck({ hint }: { hint: PositionHint }): ReactNode {
  const hasVerifiedReps = useSession((state) => countVerifiedReps(state.currentSet.reps) > 0);
  return (
    <CounterLayout
      renderHeadline={(box) => <HintTitle title={HINT_TEXTS[hint].title} box={box} />}
      detail={hasVerifiedReps ? <RepCount box={DETAIL_SIZE} /> : <Checklist />}
      detailWidth={DETAIL_SIZE.width}
    />
  );
}
