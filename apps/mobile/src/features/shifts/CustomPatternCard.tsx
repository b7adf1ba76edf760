import { MAX_SHIFT_PATTERN_DAYS, type ShiftPattern } from '@fitness/programs';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { DayCell } from './DayCell';
import { GridCard } from './GridCard';

const MIN_PATTERN_DAYS = 2;

export function CustomPatternCard({
  pattern,
  onChange,
}: {
  pattern: ShiftPattern;
  onChange: (pattern: ShiftPattern) => void;
}): ReactNode {
  function setDay(dayIndex: number, value: 0 | 1): void {
    onChange(pattern.map((day, index) => (index === dayIndex ? value : day)));
  }

  return (
    <GridCard
      title={`${pattern.length}-day rotation`}
      instruction="Tap the days you work"
      buttons={
        <>
          <IconButton
            icon={Minus}
            label="Remove a day"
            variant="plain"
            isDisabled={pattern.length <= MIN_PATTERN_DAYS}
            onPress={() => onChange(pattern.slice(0, -1))}
          />
          <IconButton
            icon={Plus}
            label="Add a day"
            variant="plain"
            isDisabled={pattern.length >= MAX_SHIFT_PATTERN_DAYS}
            onPress={() => onChange([...pattern, 0])}
          />
        </>
      }
    >
      {pattern.map((day, dayIndex) => (
        <DayCell
          key={dayIndex}
          text={String(dayIndex + 1)}
          label={`Day ${dayIndex + 1}, ${day ? 'on shift' : 'off shift'}`}
          variant={day ? 'onShift' : 'offShift'}
          onPress={() => setDay(dayIndex, day ? 0 : 1)}
        />
      ))}
    </GridCard>
  );
}
