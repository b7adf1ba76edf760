import { flipShiftDate, type IsoDate } from '@fitness/programs';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Footnote,
  NavigationBar,
  SaveFailureNotice,
  Screen,
  ScreenTitle,
  SegmentedControl,
  Sheet,
} from '../../components';
import { PatternPicker } from './PatternPicker';
import { RemoveScheduleButton } from './RemoveScheduleButton';
import { ShiftCalendar, type CalendarMode } from './ShiftCalendar';
import { ShiftChangeRow } from './ShiftChangeRow';
import { useScheduleForm } from './useScheduleForm';

const CALENDAR_MODES = [
  { value: 'anchor', label: 'Rotation start' },
  { value: 'trade', label: 'Trade or overtime' },
] as const;

export function ShiftScheduleScreen(): ReactNode {
  const form = useScheduleForm();
  const { draft, setDraft } = form;
  const [mode, setMode] = useState<CalendarMode>(form.hasSavedSchedule ? 'trade' : 'anchor');

  function selectDate(date: IsoDate): void {
    if (mode === 'anchor') form.changeRotation({ anchorDate: date });
    else setDraft(flipShiftDate(draft, date));
  }

  return (
    <Screen
      header={<NavigationBar label="Profile" />}
      footer={
        <>
          {form.status === 'saveFailed' && <SaveFailureNotice />}
          <Button label="Save schedule" onPress={form.saveDraft} />
        </>
      }
    >
      <ScreenTitle title="Shift schedule" />
      <PatternPicker pattern={draft.pattern} onChange={(pattern) => form.changeRotation({ pattern })} />
      <SegmentedControl label="Calendar mode" options={CALENDAR_MODES} value={mode} onChange={setMode} />
      <ShiftCalendar schedule={draft} today={form.today} mode={mode} onSelectDate={selectDate} />
      <ShiftChangeRow hour={draft.dayStartHour} onChange={(dayStartHour) => setDraft({ ...draft, dayStartHour })} />
      <Footnote icon={Info}>
        Shifts mark your week, and decide when on-shift and off-shift exercises are due. Changes apply from today.
      </Footnote>
      {form.hasSavedSchedule && <RemoveScheduleButton onRemove={form.removeSchedule} />}
      <Sheet
        isVisible={form.status === 'confirmingDiscard'}
        onClose={form.resumeEditing}
        title="Save your changes?"
        description="Your shift schedule has changes that aren’t saved yet."
        footer={
          <>
            <Button label="Save changes" onPress={form.saveDraft} />
            <Button label="Discard changes" variant="secondary" onPress={form.discardDraft} />
          </>
        }
      />
    </Screen>
  );
}
