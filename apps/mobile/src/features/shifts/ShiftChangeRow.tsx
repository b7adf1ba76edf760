import { formatTimeOfDay } from '@fitness/programs';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { HourGrid, Row, RowGroup, Sheet } from '../../components';

export function ShiftChangeRow({ hour, onChange }: { hour: number; onChange: (hour: number) => void }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function selectHour(nextHour: number): void {
    onChange(nextHour);
    setIsOpen(false);
  }

  return (
    <>
      <RowGroup>
        <Row
          icon={Clock}
          title="Shift change"
          value={formatTimeOfDay({ hour, minute: 0 })}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Shift change"
        description="Your day starts at this hour, so a session in the middle of the night counts for the shift you’re on."
      >
        <HourGrid value={hour} onChange={selectHour} />
      </Sheet>
    </>
  );
}
