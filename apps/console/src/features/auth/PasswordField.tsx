import { ActionIcon, TextInput, type TextInputProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Eye, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';

export function PasswordField(props: TextInputProps): ReactNode {
  const [isVisible, { toggle }] = useDisclosure();
  return (
    <TextInput
      type={isVisible ? 'text' : 'password'}
      spellCheck={false}
      rightSectionWidth={48}
      rightSectionPointerEvents="all"
      rightSection={
        <ActionIcon aria-label="Show password" aria-pressed={isVisible} onClick={toggle}>
          {isVisible ? <EyeOff size={20} /> : <Eye size={20} />}
        </ActionIcon>
      }
      {...props}
    />
  );
}
