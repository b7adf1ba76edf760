import { FOCUS_AREA_LABELS, FOCUS_AREAS, formatFocusAreas, type FocusArea } from '@fitness/exercises';
import type { ReactNode } from 'react';
import { ToggleGroup } from '../../components/ToggleGroup';

interface FocusAreasInputProps {
  values: readonly FocusArea[];
  onChange: (focusAreas: FocusArea[]) => void;
}

const OPTIONS = FOCUS_AREAS.map((value) => ({ value, label: FOCUS_AREA_LABELS[value] }));

export function FocusAreasInput({ values, onChange }: FocusAreasInputProps): ReactNode {
  const description = `The app titles the routine "${formatFocusAreas(values)}".`;
  return (
    <ToggleGroup label="Focus areas" description={description} options={OPTIONS} values={values} onChange={onChange} />
  );
}
