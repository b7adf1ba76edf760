export interface SpeechSynthesizer {
  /** Replaces any utterance in progress. */
  speakText(text: string): void;
  stopSpeech(): void;
}

export type HapticEffect = 'selection' | 'lightImpact' | 'heavyImpact' | 'success' | 'warning';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}
