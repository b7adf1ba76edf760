import { isStageComplete, type SessionState } from '@fitness/programs';
import { AccessibilityInfo } from 'react-native';
import type { HapticEffect } from '../../../services/feedback';
import type { Services } from '../../../services/Services';
import type { Unsubscribe } from '../../../services/subscription';
import type { SessionStore } from './sessionStore';

function getHapticEffect({ ending, currentSet }: SessionState, previous: SessionState): HapticEffect | null {
  if (ending?.endReason === 'pain' || ending?.stopDetail === 'call') return 'heavyImpact';
  if (ending?.endReason === 'completed') return 'success';
  if (ending?.endReason === 'timeLimit') return 'warning';
  const rep = currentSet.reps.at(-1);
  if (!rep || rep === previous.currentSet.reps.at(-1)) return null;
  if (!rep.isVerified) return 'warning';
  return isStageComplete(currentSet, rep.stageIndex) ? 'success' : 'lightImpact';
}

/** Whether the member has asked for silence, directly or by pausing or stopping. */
function isSilenced({ isMuted, pause, ending }: SessionState): boolean {
  if (ending?.endReason === 'pain' || ending?.endReason === 'userStopped') return true;
  return isMuted || (pause !== null && pause.cause !== 'absence');
}

/** Plays the session's cues and haptics. A cue that is not spoken goes to the screen reader instead. */
export function connectFeedback(
  store: SessionStore,
  { speech, haptics }: Services,
  isSpeechEnabled: boolean,
): Unsubscribe {
  const unsubscribe = store.subscribe((state, previous) => {
    if (isSilenced(state) && !isSilenced(previous)) speech.stopSpeech();

    const cue = state.cues.released;
    if (cue && cue !== previous.cues.released) {
      if (isSpeechEnabled && !state.isMuted) speech.speakText(cue.text);
      else AccessibilityInfo.announceForAccessibility(cue.text);
    }

    const hapticEffect = getHapticEffect(state, previous);
    if (hapticEffect) haptics.playEffect(hapticEffect);
  });
  return () => {
    unsubscribe();
    // The cue of an ending, such as "All done.", continues over the summary.
    if (!store.getState().ending) speech.stopSpeech();
  };
}
