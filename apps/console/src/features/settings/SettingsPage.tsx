import {
  Button,
  Input,
  SegmentedControl,
  SimpleGrid,
  Stack,
  Text,
  useMantineColorScheme,
  type MantineColorScheme,
} from '@mantine/core';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCurrentStaff } from '../../api/CurrentStaffContext';
import type { Option } from '../../components/OptionSelect';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { useSignOut } from '../auth/useSignOut';
import { ProfilePanel } from './ProfilePanel';
import { StaffPanel } from './StaffPanel';

const THEME_OPTIONS: Option<MantineColorScheme>[] = [
  { value: 'auto', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsPage(): ReactNode {
  const { department, role } = useCurrentStaff();
  const { colorScheme, setColorScheme } = useMantineColorScheme();
  const signOut = useSignOut();

  return (
    <>
      <PageHeader overline={department.name} title="Settings">
        <Button leftSection={<LogOut size={18} />} onClick={signOut}>
          Sign out
        </Button>
      </PageHeader>
      <Stack>
        <SimpleGrid cols={{ base: 1, md: 2 }}>
          <ProfilePanel />
          <Panel title="Display">
            <Stack>
              <Input.Wrapper label="Theme" labelElement="div">
                <SegmentedControl
                  aria-label="Theme"
                  data={THEME_OPTIONS}
                  value={colorScheme}
                  onChange={setColorScheme}
                />
              </Input.Wrapper>
              <div>
                <Text variant="overline">Department time zone</Text>
                <Text mt={4}>{department.timeZone.replaceAll('_', ' ')}</Text>
              </div>
            </Stack>
          </Panel>
        </SimpleGrid>
        {role === 'clinician' && <StaffPanel />}
      </Stack>
    </>
  );
}
