import { RADII, SPACING } from '@fitness/design-system';
import { BODY_AREA_LABELS, BODY_AREAS } from '@fitness/programs';
import { usePreventRemove } from 'expo-router/react-navigation';
import Hand from 'lucide-react-native/icons/hand';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Footnote, Icon, Screen, Spacer, Text, useAnnouncement } from '../../../components';
import { useIsLargeText, useTheme } from '../../../theme';
import { NO_PAIN_DETAILS, type PainDetails } from '../runs/runRecorder';
import { useSession } from '../store/SessionStoreContext';
import { useDoubleTapGuard } from '../useDoubleTapGuard';
import { OptionGrid } from './OptionGrid';

const TITLE = 'Stop and talk to your clinician';
const ADVICE = 'Check with them before you do these exercises again. In an emergency, call 911.';
const BODY_AREA_OPTIONS = BODY_AREAS.map((value) => ({ value, label: BODY_AREA_LABELS[value] }));
const SCORE_OPTIONS = Array.from({ length: 11 }, (_, value) => ({ value, label: String(value) }));

interface PainScreenProps {
  isSaved: boolean;
  onSubmit: (details: PainDetails) => void;
}

export function PainScreen({ isSaved, onSubmit }: PainScreenProps): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const isAssessment = useSession((state) => state.currentSet.movement.kind === 'assessment');
  const [details, setDetails] = useState(NO_PAIN_DETAILS);
  const runUnlessDoubleTap = useDoubleTapGuard();
  useAnnouncement(`${TITLE}. ${ADVICE}`);
  // Going back keeps the details chosen so far.
  usePreventRemove(true, () => onSubmit(details));

  const submitDetails = (value: PainDetails): void => runUnlessDoubleTap(() => onSubmit(value));
  const sessionStatus = isSaved ? 'Session ended · Reps saved' : 'Session ended';
  const footer = (
    <>
      <Button label="Save and finish" variant="inverse" onPress={() => submitDetails(details)} />
      <Button label="Finish without details" variant="text" onPress={() => submitDetails(NO_PAIN_DETAILS)} />
    </>
  );
  return (
    <Screen footer={footer}>
      <View style={[styles.advice, { backgroundColor: colors.dangerTint }]}>
        <View style={styles.status}>
          <Icon icon={Hand} size={24} color="danger" />
          <Text variant="overline" color="danger" style={styles.statusText}>
            {isAssessment ? 'Re-check ended' : sessionStatus}
          </Text>
        </View>
        <Text role="heading" variant="title">
          {TITLE}
        </Text>
        <Text>{ADVICE}</Text>
      </View>
      <OptionGrid
        title="Where was it?"
        note="Optional"
        options={BODY_AREA_OPTIONS}
        labelVariant="bodyStrong"
        columnCount={isLargeText ? 2 : 3}
        value={details.bodyArea}
        onChange={(bodyArea) => setDetails({ ...details, bodyArea })}
      />
      <OptionGrid
        title="How strong?"
        note="Optional · 0 none, 10 worst"
        options={SCORE_OPTIONS}
        labelVariant="button"
        columnCount={isLargeText ? 4 : 6}
        value={details.score}
        onChange={(score) => setDetails({ ...details, score })}
      />
      <Spacer />
      <Footnote isCentered>Shared with your clinician. It is not monitored live.</Footnote>
    </Screen>
  );
}

const styles = StyleSheet.create({
  advice: { padding: 18, borderRadius: RADII.hero, gap: 6 },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginBottom: 10 },
  statusText: { flex: 1 },
});
