import { SPACING, type ColorToken } from '@fitness/design-system';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Check from 'lucide-react-native/icons/check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Chip, IconTile, Row, type Tone } from '../../components';
import type { SyncOutcome } from '../../database/recordTypes';
import { getRecordTitle } from './getRecordTitle';
import type { DisplayedEntry } from './loadSyncLog';

interface OutcomeStyle {
  subtitle: string;
  label: string;
  tone: Tone;
  icon: LucideIcon;
  iconColor: ColorToken;
}

const SYNCED_STYLE = { label: 'Synced', tone: 'neutral', icon: Check, iconColor: 'textSecondary' } as const;

const OUTCOME_STYLES: Record<SyncOutcome, OutcomeStyle> = {
  sent: { ...SYNCED_STYLE, subtitle: 'Sent to your department' },
  alreadyOnServer: { ...SYNCED_STYLE, subtitle: 'Already with your department' },
  recovered: {
    subtitle: 'Found intact and re-sent',
    label: 'Recovered',
    tone: 'accent',
    icon: ArchiveRestore,
    iconColor: 'accentText',
  },
  lost: { subtitle: 'Unreadable, not sent', label: 'Lost', tone: 'warningSolid', icon: FileX, iconColor: 'warning' },
};

export function EntryRow({ entry }: { entry: DisplayedEntry }): ReactNode {
  const { subtitle, label, tone, icon, iconColor } = OUTCOME_STYLES[entry.outcome];
  return (
    <>
      <Row
        title={getRecordTitle(entry)}
        subtitle={subtitle}
        leading={<IconTile icon={icon} color={iconColor} />}
        trailing={<Chip label={label} tone={tone} />}
      />
      {entry.redoTaskId !== null && (
        <Button
          label="Redo this re-check"
          variant="secondary"
          isCompact
          onPress={() => router.navigate(`/assessment-run/${entry.redoTaskId}`)}
          style={styles.redoButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The left margin aligns the button with the row's title.
  redoButton: { marginLeft: 52, marginBottom: SPACING.sm },
});
