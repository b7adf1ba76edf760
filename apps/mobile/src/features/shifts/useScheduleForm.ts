import {
  applyRotation,
  createDefaultSchedule,
  type IsoDate,
  type RotationChanges,
  type ShiftSchedule,
} from '@fitness/programs';
import { dequal } from 'dequal';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { goBack } from '../../components';
import { useMemberData, useToday } from '../../data/hooks';

type FormStatus = 'editing' | 'confirmingDiscard' | 'saveFailed' | 'closed';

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
