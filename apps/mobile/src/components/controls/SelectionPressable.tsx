import type { ComponentProps, ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';
import { Pressable } from './Pressable';

interface SelectionPressableProps extends ComponentProps<typeof Pressable> {
  onPress: () => void;
}

/** The base of every control that changes a value. It plays the selection haptic. */
export function SelectionPressable({ onPress, ...props }: SelectionPressableProps): ReactNode {
  const { haptics } = useServices();

  function handlePress(): void {
    haptics.playEffect('selection');
    onPress();
  }

  return <Pressable onPress={handlePress} {...props} />;
}
