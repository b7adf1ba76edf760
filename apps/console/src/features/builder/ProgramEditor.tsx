import { MAX_PROGRAM_ITEMS, type PrescribedItem } from '@fitness/api-contract/staff';
import type { Exercise } from '@fitness/exercises';
import { useState, type ReactNode } from 'react';
import { showErrorToast } from '../../components/toasts';
import { BudgetCard } from './BudgetCard';
import { ExerciseDropArea } from './ExerciseDropArea';
import { ExerciseLibrary } from './ExerciseLibrary';
import { ItemList } from './ItemList';
import classes from './ProgramEditor.module.css';
import { createItem } from './programItems';

interface ProgramEditorProps {
  items: readonly PrescribedItem[];
  /** The saved items that "New" and "Changed" refer to. */
  previousItems?: readonly PrescribedItem[];
  /** Further controls, shown under the items. */
  footer?: ReactNode;
  onChange: (items: PrescribedItem[]) => void;
}

export function ProgramEditor({ items, previousItems, footer, onChange }: ProgramEditorProps): ReactNode {
  const [openItemId, setOpenItemId] = useState<string | null>(null);

  function addExercise(exercise: Exercise): void {
    if (items.length >= MAX_PROGRAM_ITEMS) {
      showErrorToast({ message: `A program holds at most ${MAX_PROGRAM_ITEMS} exercises.` });
      return;
    }
    const item = createItem(exercise, items);
    onChange([...items, item]);
    setOpenItemId(item.id);
  }

  return (
    <div className={classes.editor}>
      <section aria-label="Program" className={classes.program}>
        <BudgetCard items={items} openItemId={openItemId} />
        <ExerciseDropArea onAdd={addExercise}>
          <ItemList
            items={items}
            previousItems={previousItems}
            openItemId={openItemId}
            onOpenItemChange={setOpenItemId}
            onChange={onChange}
          />
        </ExerciseDropArea>
        {footer}
      </section>
      <div className={classes.library}>
        <ExerciseLibrary items={items} onAdd={addExercise} />
      </div>
    </div>
  );
}
