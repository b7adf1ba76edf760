import { findShiftPreset, type ShiftSchedule } from '@fitness/programs';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactNode } from 'react';
import { Row, RowGroup, SaveFailureNotice, SegmentedControl, SwitchRow } from '../../components';
import { useLocalPreferences, useMemberData, useProfile } from '../../data/hooks';
import type { SyncedPreferences } from '../../data/MemberData';
import { AppearanceRow } from './AppearanceRow';

const CAMERA_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

function getScheduleName(schedule: ShiftSchedule | null): string {
  if (!schedule) return 'Not set';
  return findShiftPreset(schedule.pattern)?.name ?? 'Custom';
}

export function PreferencesGroup(): ReactNode {
  const member = useMemberData();
  const { spokenFeedbackDefault, defaultCamera, shiftSchedule } = useProfile();
  const { areRemindersEnabled } = useLocalPreferences();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function updatePreferences(changes: Partial<SyncedPreferences>): void {
    setHasSaveFailed(member.updatePreferences(changes).kind === 'failed');
  }

  return (
    <>
      {hasSaveFailed && <SaveFailureNotice />}
      <RowGroup>
        <SwitchRow
          icon={Volume2}
          title="Spoken feedback"
          isOn={spokenFeedbackDefault}
          onChange={(isOn) => updatePreferences({ spokenFeedbackDefault: isOn })}
        />
        <Row
          icon={Camera}
          title="Default camera"
          trailing={
            <SegmentedControl
              label="Default camera"
              options={CAMERA_OPTIONS}
              value={defaultCamera}
              isCompact
              onChange={(facing) => updatePreferences({ defaultCamera: facing })}
            />
          }
        />
        <Row
          icon={CalendarDays}
          title="Shift schedule"
          value={getScheduleName(shiftSchedule)}
          onPress={() => router.navigate('/shift-schedule')}
        />
        <Row
          icon={Bell}
          title="Reminders"
          value={areRemindersEnabled ? 'On' : 'Off'}
          onPress={() => router.navigate('/reminders')}
        />
        <AppearanceRow />
      </RowGroup>
    </>
  );
}
