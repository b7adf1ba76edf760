import { isOnShift, SHIFT_PRESETS, type IsoDate, type ShiftSchedule } from '@fitness/programs';
import { dequal } from 'dequal';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../../components';
import { useMemberData, useToday } from '../../data/hooks';

const DEFAULT_SHIFT_CHANGE_HOUR = 7;

type FormStatus = 'editing' | 'confirmingDiscard' | 'saveFailed' | 'closed';

type RotationChanges = Partial<Pick<ShiftSchedule, 'pattern' | 'anchorDate'>>;

interface ScheduleForm {
  today: IsoDate;
  hasSavedSchedule: boolean;
  draft: ShiftSchedule;
  status: FormStatus;
  setDraft: (draft: ShiftSchedule) => void;
  changeRotation: (changes: RotationChanges) => void;
  saveDraft: () => void;
  removeSchedule: () => void;
  discardDraft: () => void;
  resumeEditing: () => void;
}

function createDefaultSchedule(today: IsoDate): ShiftSchedule {
  return {
    pattern: SHIFT_PRESETS[0].pattern,
    anchorDate: today,
    dayStartHour: DEFAULT_SHIFT_CHANGE_HOUR,
    flippedDates: [],
  };
}

/** A trade inverts its day. Where the new rotation inverts that day too, the trade is dropped to keep its status. */
function applyRotation(schedule: ShiftSchedule, changes: RotationChanges): ShiftSchedule {
  const nextSchedule = { ...schedule, ...changes };
  const flippedDates = schedule.flippedDates.filter(
    (date) => isOnShift(nextSchedule, date) === isOnShift(schedule, date),
  );
  return { ...nextSchedule, flippedDates };
}

export function useScheduleForm(): ScheduleForm {
  const member = useMemberData();
  const today = useToday();
  const [savedSchedule] = useState(() => member.getProfile().shiftSchedule);
  const [initialDraft] = useState(savedSchedule ?? createDefaultSchedule(today));
  const [draft, setDraft] = useState(initialDraft);
  const [status, setStatus] = useState<FormStatus>('editing');

  usePreventRemove(status !== 'closed' && !dequal(draft, initialDraft), () => setStatus('confirmingDiscard'));

  // Navigation waits for the render in which usePreventRemove is disabled.
  useEffect(() => {
    if (status === 'closed') goBack('/profile');
  }, [status]);

  function saveSchedule(shiftSchedule: ShiftSchedule | null): void {
    setStatus(member.updatePreferences({ shiftSchedule }).kind === 'saved' ? 'closed' : 'saveFailed');
  }

  return {
    today,
    hasSavedSchedule: savedSchedule !== null,
    draft,
    status,
    setDraft,
    changeRotation: (changes) => setDraft(applyRotation(draft, changes)),
    saveDraft: () => saveSchedule(draft),
    removeSchedule: () => saveSchedule(null),
    discardDraft: () => setStatus('closed'),
    resumeEditing: () => setStatus('editing'),
  };
}
