import type { PrescribedItem } from '@fitness/api-contract/staff';
import { EXERCISES, FOCUS_AREAS, type Exercise, type FocusArea } from '@fitness/exercises';
import { SegmentedControl, Text, Title } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { SearchInput } from '../../components/SearchInput';
import { formatFocusAreaList } from '../../formatting/movements';
import classes from './ExerciseLibrary.module.css';
import { ExerciseTile } from './ExerciseTile';

interface ExerciseLibraryProps {
  items: readonly PrescribedItem[];
  onAdd: (exercise: Exercise) => void;
}

const REGIONS = ['All', 'Hips', 'Back', 'Legs', 'Shoulders'] as const;
type Region = (typeof REGIONS)[number];

const REGION_FOCUS_AREAS: Record<Region, readonly FocusArea[]> = {
  All: FOCUS_AREAS,
  Hips: ['hips'],
  Back: ['lowBack'],
  Legs: ['knees', 'ankles'],
  Shoulders: ['shoulders'],
};

function isMatch({ name, focusAreas }: Exercise, region: Region, search: string): boolean {
  const text = `${name} ${formatFocusAreaList(focusAreas)}`.toLowerCase();
  return (
    text.includes(search.trim().toLowerCase()) && focusAreas.some((area) => REGION_FOCUS_AREAS[region].includes(area))
  );
}

export function ExerciseLibrary({ items, onAdd }: ExerciseLibraryProps): ReactNode {
  const [search, setSearch] = useState('');
  const [region, setRegion] = useState<Region>('All');
  const exercises = EXERCISES.filter((exercise) => isMatch(exercise, region, search));

  return (
    <section aria-label="Exercise library" className={classes.library}>
      <Title order={2} size="h3">
        Exercise library
      </Title>
      <SearchInput label="Search exercises" width="100%" value={search} onChange={setSearch} />
      <SegmentedControl
        aria-label="Body region"
        flex="none"
        classNames={{ control: classes.region, label: classes.regionLabel }}
        data={[...REGIONS]}
        value={region}
        onChange={setRegion}
      />
      {exercises.length === 0 && (
        <Text c="dimmed" ta="center" py="xl">
          No exercises match. Try another word or region.
        </Text>
      )}
      <ul className={classes.tiles}>
        {exercises.map((exercise) => (
          <ExerciseTile
            key={exercise.id}
            exercise={exercise}
            isInProgram={items.some(({ exerciseId }) => exerciseId === exercise.id)}
            onAdd={() => onAdd(exercise)}
          />
        ))}
      </ul>
    </section>
  );
}
