import { formatTimeOfDay, type TimeOfDay } from '@fitness/programs';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { Button, HourGrid, Row, SegmentedControl, Sheet } from '../../components';

const DEFAULT_TIME: TimeOfDay = { hour: 10, minute: 0 };
const MINUTE_OPTIONS = ['0', '15', '30', '45'].map((value) => ({ value, label: `:${value.padStart(2, '0')}` }));

interface ReminderTimeRowProps {
  title: string;
  icon: LucideIcon;
  time: TimeOfDay | null;
  onChange: (time: TimeOfDay | null) => void;
}

export function ReminderTimeRow({ title, icon, time, onChange }: ReminderTimeRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [draft, setDraft] = useState(DEFAULT_TIME);

  function openSheet(): void {
    setDraft(time ?? DEFAULT_TIME);
    setIsOpen(true);
  }

  function saveTime(nextTime: TimeOfDay | null): void {
    onChange(nextTime);
    setIsOpen(false);
  }

  return (
    <>
      <Row icon={icon} title={title} value={time ? formatTimeOfDay(time) : 'None'} onPress={openSheet} />
      <Sheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        overline={title}
        title={`Remind me at ${formatTimeOfDay(draft)}`}
        footer={
          <>
            <Button label="Set time" onPress={() => saveTime(draft)} />
            <Button label="No reminder on these days" variant="text" onPress={() => saveTime(null)} />
          </>
        }
      >
        <HourGrid value={draft.hour} onChange={(hour) => setDraft({ ...draft, hour })} />
        <SegmentedControl
          label="Minute"
          options={MINUTE_OPTIONS}
          value={String(draft.minute)}
          onChange={(minute) => setDraft({ ...draft, minute: Number(minute) })}
        />
      </Sheet>
    </>
  );
}
