import { SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  CheckboxRow,
  IconTile,
  NavigationBar,
  RowGroup,
  SaveFailureNotice,
  Screen,
  ScreenTitle,
  Sheet,
  Text,
} from '../../components';
import { useAccount, useMemberData, useProfile } from '../../data/hooks';
import { useIsLargeText } from '../../theme';

const MIN_REGULAR_WINDOW_HEIGHT = 740;

interface SafetyStatement {
  icon: LucideIcon;
  color: ColorToken;
  title: string;
  description: string;
}

// Increase SAFETY_NOTICE_VERSION when the meaning of these texts changes, so that every member accepts them again.
const STATEMENTS: readonly SafetyStatement[] = [
  {
    icon: Info,
    color: 'accentText',
    title: 'This is not medical advice',
    description: 'The app counts reps. It does not diagnose or treat any condition.',
  },
  {
    icon: Stethoscope,
    color: 'accentText',
    title: 'Check with your clinician first',
    description: 'Talk to them before you begin, and whenever your health changes.',
  },
  {
    icon: Hand,
    color: 'danger',
    title: 'Stop if anything hurts',
    description: 'Tap “I feel pain” at any time. The session ends and your reps are saved.',
  },
];

function StatementRow({ icon, color, title, description }: SafetyStatement): ReactNode {
  const isLargeText = useIsLargeText();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  return (
    <View
      accessible
      style={[styles.statement, !isLargeText && styles.inlineStatement, isCompact && styles.compactStatement]}
    >
      <IconTile icon={icon} color={color} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" size={isCompact ? 16 : 17}>
          {title}
        </Text>
        <Text size={isCompact ? 14 : 15} color="textSecondary">
          {description}
        </Text>
      </View>
    </View>
  );
}

export function SafetyNoticeScreen(): ReactNode {
  const account = useAccount();
  const member = useMemberData();
  const profile = useProfile();
  const [isUpdate] = useState(profile.safetyAcceptedVersion > 0);
  const [isChecked, setIsChecked] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  return (
    <Screen
      header={
        <NavigationBar label={isUpdate ? 'Updated notice' : 'Step 3 of 3'} onPress={() => setIsSignOutVisible(true)} />
      }
      footer={
        <>
          {hasSaveFailed && <SaveFailureNotice />}
          <Button
            label="Accept and continue"
            isDisabled={!isChecked}
            onPress={() => setHasSaveFailed(member.acceptSafetyNotice().kind === 'failed')}
          />
        </>
      }
    >
      <ScreenTitle
        title="Before you start"
        description="This app supports a program from your physical therapist. It does not replace them."
      />
      <RowGroup>
        {STATEMENTS.map((statement) => (
          <StatementRow key={statement.title} {...statement} />
        ))}
      </RowGroup>
      {/* The checkbox scrolls with the statements, so the member reaches it only after the last of them. */}
      <RowGroup style={styles.checkbox}>
        <CheckboxRow title="I have read and understand this notice" isChecked={isChecked} onChange={setIsChecked} />
      </RowGroup>
      <Sheet
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
        icon={LogOut}
        title="Leave for now?"
        description="Your account is saved. You’ll see this notice again the next time you sign in."
        footer={
          <>
            <Button label="Keep reading" onPress={() => setIsSignOutVisible(false)} />
            <Button label="Sign out" variant="secondary" onPress={() => void account.signOut()} />
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  statement: { paddingVertical: 14, columnGap: 14, rowGap: SPACING.xs },
  inlineStatement: { flexDirection: 'row' },
  compactStatement: { paddingVertical: 10 },
  checkbox: { marginTop: 'auto' },
  texts: { flexShrink: 1, gap: 2 },
});
