import type { PrescribedItem } from '@fitness/api-contract/staff';
import { DragDropContext, Draggable, Droppable, type DropResult } from '@hello-pangea/dnd';
import type { ReactNode } from 'react';
import { ItemCard } from './ItemCard';
import classes from './ItemCard.module.css';
import { getItemChange } from './itemChanges';
import { moveItem } from './programItems';

interface ItemListProps {
  items: readonly PrescribedItem[];
  previousItems: readonly PrescribedItem[] | undefined;
  openItemId: string | null;
  onOpenItemChange: (itemId: string | null) => void;
  onChange: (items: PrescribedItem[]) => void;
}

export function ItemList({ items, previousItems, openItemId, onOpenItemChange, onChange }: ItemListProps): ReactNode {
  function reorderItems({ source, destination }: DropResult): void {
    if (destination) onChange(moveItem(items, source.index, destination.index));
  }

  function renderItem(item: PrescribedItem, index: number): ReactNode {
    const isOpen = item.id === openItemId;
    return (
      <Draggable key={item.id} draggableId={item.id} index={index}>
        {({ innerRef, draggableProps, dragHandleProps }) => (
          <li ref={innerRef} className={classes.card} data-open={isOpen} {...draggableProps}>
            <ItemCard
              item={item}
              change={previousItems ? getItemChange(item, previousItems) : null}
              isOpen={isOpen}
              dragHandleProps={dragHandleProps}
              onToggle={() => onOpenItemChange(isOpen ? null : item.id)}
              onChange={(changes) => onChange(items.with(index, { ...item, ...changes }))}
              onRemove={() => onChange(items.toSpliced(index, 1))}
            />
          </li>
        )}
      </Draggable>
    );
  }

  return (
    <DragDropContext onDragEnd={reorderItems}>
      <Droppable droppableId="programItems">
        {({ innerRef, droppableProps, placeholder }) => (
          <ol ref={innerRef} aria-label="Exercises" className={classes.list} {...droppableProps}>
            {items.map(renderItem)}
            {placeholder}
          </ol>
        )}
      </Droppable>
    </DragDropContext>
  );
}
