import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import {
  Button,
  Footnote,
  NavigationBar,
  Notice,
  Row,
  RowGroup,
  SaveFailureNotice,
  Screen,
  ScreenTitle,
  SwitchRow,
} from '../../components';
import { useServices } from '../../services/ServicesContext';
import { ReminderPreview } from './ReminderPreview';
import { ReminderTimeRow } from './ReminderTimeRow';
import { useReminderSettings } from './useReminderSettings';

export function RemindersScreen(): ReactNode {
  const { systemSettings } = useServices();
  const {
    isEnabled,
    isPermissionDenied,
    hasSaveFailed,
    hasShiftSchedule,
    times,
    nextReminderText,
    setEnabled,
    setTimes,
  } = useReminderSettings();
  const isBlocked = isEnabled && isPermissionDenied;

  return (
    <Screen
      header={<NavigationBar label="Profile" />}
      footer={
        isBlocked && <Button label="Open settings" icon={Settings} onPress={() => systemSettings.openAppSettings()} />
      }
    >
      <ScreenTitle title="Reminders" />
      {hasSaveFailed && <SaveFailureNotice />}
      {isBlocked && (
        <Notice
          isAlert
          icon={BellOff}
          title="Notifications are off for this app"
          description="Allow them in your phone’s settings, and your reminders will start."
        />
      )}
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          subtitle={nextReminderText && isEnabled && !isBlocked ? `Next: ${nextReminderText}` : undefined}
          isOn={isEnabled}
          onChange={(isOn) => void setEnabled(isOn)}
        />
        {isEnabled && hasShiftSchedule && (
          <ReminderTimeRow
            icon={Siren}
            title="On-shift days"
            time={times.onShift}
            onChange={(onShift) => setTimes({ onShift })}
          />
        )}
        {isEnabled && (
          <ReminderTimeRow
            icon={Clock}
            title={hasShiftSchedule ? 'Off-shift days' : 'Routine days'}
            time={times.offShift}
            onChange={(offShift) => setTimes({ offShift })}
          />
        )}
        {isEnabled && !hasShiftSchedule && (
          <Row
            icon={CalendarDays}
            title="Set your shift schedule"
            subtitle="For a separate time on shift days"
            onPress={() => router.navigate('/shift-schedule')}
          />
        )}
      </RowGroup>
      <ReminderPreview />
      <Footnote icon={Info}>
        There’s no reminder on a rest day, once you’re done for the day, or while you’re asked to check with your
        clinician.
      </Footnote>
    </Screen>
  );
}
