import { setAudioModeAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import type { SpeechSynthesizer } from '../services/feedback';

function stopSpeech(): void {
  stop().catch(console.warn);
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  // Cues play over the member's music, also with the iOS silent switch on. 'duckOthers' would leave the music quiet
  // after the first cue, because expo-speech never deactivates the audio session.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(console.warn);

  return {
    speakText(text) {
      stopSpeech();
      // Android passes the language to Locale(language), which does not parse a region such as 'en-US'.
      speak(text, { language: 'en' });
    },
    stopSpeech,
  };
}
