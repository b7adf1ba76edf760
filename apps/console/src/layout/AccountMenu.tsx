import { Box, Group, Menu, Text, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCurrentStaff } from '../api/CurrentStaffContext';
import { InitialsAvatar } from '../components/InitialsAvatar';
import { useSignOut } from '../features/auth/useSignOut';

export function AccountMenu(): ReactNode {
  const { name, department } = useCurrentStaff();
  const signOut = useSignOut();
  return (
    <Menu position="top-start" offset={{ mainAxis: 20, crossAxis: 14 }} width={192}>
      <Menu.Target>
        <UnstyledButton px={14} py={18} style={{ outlineOffset: -4 }}>
          <VisuallyHidden>Account</VisuallyHidden>
          <Group gap={10} justify="center" wrap="nowrap">
            <InitialsAvatar name={name} size={40} />
            <Box flex={1} miw={0} visibleFrom="lg">
              <Text fz={15} fw={600} truncate>
                {name}
              </Text>
              <Text fz={13} c="dimmed" truncate>
                {department.name}
              </Text>
            </Box>
          </Group>
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Item leftSection={<LogOut size={18} />} onClick={signOut}>
          Sign out
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
