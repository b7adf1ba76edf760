import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { IconButton } from '../../components';
import { useProfile } from '../../data/hooks';
import { useSession, useSessionStore } from './store/SessionStoreContext';

export function MuteButton(): ReactNode {
  const { spokenFeedbackDefault } = useProfile();
  const { dispatch } = useSessionStore();
  const isMuted = useSession((state) => state.isMuted);
  const toggleMute = (): void => dispatch({ type: 'toggleMute' });

  if (!spokenFeedbackDefault) {
    return <IconButton icon={VolumeX} label="Spoken feedback is off in your profile" isDisabled onPress={toggleMute} />;
  }
  if (isMuted) return <IconButton icon={VolumeX} label="Unmute" variant="inverse" onPress={toggleMute} />;
  return <IconButton icon={Volume2} label="Mute this session" onPress={toggleMute} />;
}
