import { SPACING, THEME_COLORS } from '@fitness/design-system';
import { formatFocusAreas } from '@fitness/exercises';
import type { Program } from '@fitness/programs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, DividedList, HeroCard, IconTile, LoopingFigure, Row, Sheet } from '../../components';
import { formatDueDays, formatLongPrescription } from './prescriptionTexts';
import type { RoutineItem } from './routineItems';

const DEMONSTRATION_HEIGHT_FRACTION = 0.28;

interface ExerciseSheetProps {
  routineItem: RoutineItem;
  program: Program;
  onClose: () => void;
}

export function ExerciseSheet({ routineItem: { item, exercise }, program, onClose }: ExerciseSheetProps): ReactNode {
  const height = Math.round(useWindowDimensions().height * DEMONSTRATION_HEIGHT_FRACTION);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={exercise.name}
      description={exercise.instructions}
      footer={<Button label="Close" variant="secondary" onPress={onClose} />}
    >
      <HeroCard style={styles.card} contentStyle={[styles.demonstration, { height }]}>
        <LoopingFigure movement={exercise} side={item.side === 'each' ? null : item.side} range={item} />
      </HeroCard>
      <DividedList>
        <Row
          title={formatLongPrescription(item, exercise.stageCount)}
          subtitle={formatDueDays(item)}
          leading={<IconTile icon={CalendarDays} />}
        />
        {program.focusAreas.length > 0 && (
          <Row
            title={formatFocusAreas(program.focusAreas)}
            subtitle="Your program’s focus"
            leading={<IconTile icon={Target} />}
          />
        )}
        <Row
          title={program.prescribedBy}
          subtitle="Prescribed this program"
          leading={<IconTile icon={Stethoscope} />}
        />
      </DividedList>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: THEME_COLORS.dark.surfaceRaised },
  demonstration: { paddingTop: SPACING.sm, paddingBottom: 0 },
});
