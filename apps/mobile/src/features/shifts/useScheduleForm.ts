import { SHIFT_PRESETS, type IsoDate, type ShiftSchedule } from '@fitness/programs';
import { dequal } from 'dequal';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../../components';
import { useMemberData, useToday } from '../../data/hooks';

const DEFAULT_SHIFT_CHANGE_HOUR = 7;

type FormStatus = 'editing' | 'confirmingDiscard' | 'saveFailed' | 'closed';

interface ScheduleForm {
  today: IsoDate;
  hasSavedSchedule: boolean;
  draft: ShiftSchedule;
  status: FormStatus;
  setDraft: (draft: ShiftSchedule) => void;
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

export function useScheduleForm(): ScheduleForm {
  const member = useMemberData();
  const today = useToday();
  const [savedSchedule] = useState(() => member.getProfile().shiftSchedule);
  const initialDraft = savedSchedule ?? createDefaultSchedule(today);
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
    // Past days keep the schedule that they had, so their trades need not be carried forward.
    saveDraft: () => saveSchedule({ ...draft, flippedDates: draft.flippedDates.filter((date) => date >= today) }),
    removeSchedule: () => saveSchedule(null),
    discardDraft: () => setStatus('closed'),
    resumeEditing: () => setStatus('editing'),
  };
}
