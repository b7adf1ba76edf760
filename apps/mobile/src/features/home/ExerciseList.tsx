import { RADII, SPACING } from '@fitness/design-system';
import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { CheckBadge, ExerciseThumbnail, Pressable, Row, RowGroup, Text } from '../../components';
import { useIsLargeText, useTheme } from '../../theme';
import { formatPrescription, formatShortPrescription } from './prescriptionTexts';
import type { RoutineItem } from './routineItems';

const MIN_TILE_COUNT = 3;
const THREE_COLUMN_TILE_COUNTS = [3, 5, 6, 9];
const TILE_GAP = SPACING.xs;

interface ExerciseProps {
  routineItem: RoutineItem;
  isUpNext: boolean;
  onPress: () => void;
}

function formatStatus(
  { item, repsVerified, repsPrescribed }: RoutineItem,
  isUpNext: boolean,
  formatItem = formatPrescription,
): string {
  if (repsVerified > 0) return `${repsVerified} of ${repsPrescribed}`;
  return isUpNext ? 'Up next' : formatItem(item);
}

function formatAccessibleLabel(routineItem: RoutineItem, isUpNext: boolean): string {
  return `${routineItem.exercise.name}, ${formatStatus(routineItem, isUpNext)}${routineItem.isDone ? ', done' : ''}`;
}

function ExerciseRow({ routineItem, isUpNext, onPress }: ExerciseProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Row
      aria-label={formatAccessibleLabel(routineItem, isUpNext)}
      title={routineItem.exercise.name}
      subtitle={formatStatus(routineItem, isUpNext)}
      leading={!isLargeText && <ExerciseThumbnail movement={routineItem.exercise} />}
      trailing={routineItem.isDone && <CheckBadge />}
      onPress={onPress}
    />
  );
}

function ExerciseTile({ routineItem, isUpNext, onPress, width }: ExerciseProps & { width: DimensionValue }): ReactNode {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-label={formatAccessibleLabel(routineItem, isUpNext)}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      <ExerciseThumbnail movement={routineItem.exercise} style={styles.thumbnail} />
      <Text variant="captionStrong">{routineItem.exercise.name}</Text>
      <Text
        variant={isUpNext ? 'captionStrong' : 'caption'}
        size={13}
        color={isUpNext ? 'accentText' : 'textSecondary'}
      >
        {formatStatus(routineItem, isUpNext, formatShortPrescription)}
      </Text>
      {routineItem.isDone && (
        <View style={[styles.badge, { backgroundColor: colors.background }]}>
          <CheckBadge size={22} />
        </View>
      )}
    </Pressable>
  );
}

interface ExerciseListProps {
  items: readonly RoutineItem[];
  /** Marks the first unfinished item. */
  isResumable: boolean;
  onSelect: (routineItem: RoutineItem) => void;
}

export function ExerciseList({ items, isResumable, onSelect }: ExerciseListProps): ReactNode {
  const isLargeText = useIsLargeText();
  const nextItem = isResumable ? items.find(({ isDone }) => !isDone) : undefined;

  function getItemProps(routineItem: RoutineItem): ExerciseProps {
    return { routineItem, isUpNext: routineItem === nextItem, onPress: () => onSelect(routineItem) };
  }

  if (isLargeText || items.length < MIN_TILE_COUNT) {
    return (
      <RowGroup>
        {items.map((routineItem) => (
          <ExerciseRow key={routineItem.item.id} {...getItemProps(routineItem)} />
        ))}
      </RowGroup>
    );
  }
  const tileWidth = THREE_COLUMN_TILE_COUNTS.includes(items.length) ? '33.33%' : '25%';
  return (
    <View style={styles.grid}>
      {items.map((routineItem) => (
        <ExerciseTile key={routineItem.item.id} width={tileWidth} {...getItemProps(routineItem)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -TILE_GAP / 2, rowGap: SPACING.sm },
  tile: { paddingHorizontal: TILE_GAP / 2 },
  thumbnail: { width: '100%', height: 66, marginBottom: 5 },
  badge: { position: 'absolute', top: -6, right: -3, padding: 3, borderRadius: RADII.full },
});
