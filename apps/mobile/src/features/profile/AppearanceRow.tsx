import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState, type ReactNode } from 'react';
import { Button, RadioList, Row, SaveFailureNotice, Sheet, type RadioOption } from '../../components';
import { useAppData, useAppearance } from '../../data/hooks';
import type { Appearance } from '../../database/deviceSettings';

const OPTIONS: RadioOption<Appearance>[] = [
  { value: 'system', title: 'System', subtitle: 'Follows your phone’s setting', icon: Smartphone },
  { value: 'light', title: 'Light', subtitle: 'Easier to read in daylight', icon: Sun },
  { value: 'dark', title: 'Dark', subtitle: 'Less glare in the bunk room', icon: Moon },
];

export function AppearanceRow(): ReactNode {
  const { setAppearance } = useAppData();
  const appearance = useAppearance();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  return (
    <>
      <Row
        icon={SunMoon}
        title="Appearance"
        value={OPTIONS.find(({ value }) => value === appearance)?.title}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title="Appearance"
        description="Sessions always stay dark, so you can read the counter from across the room."
        footer={<Button label="Done" onPress={closeSheet} />}
      >
        <RadioList
          label="Appearance"
          options={OPTIONS}
          value={appearance}
          onChange={(value) => setHasSaveFailed(setAppearance(value).kind === 'failed')}
        />
        {hasSaveFailed && <SaveFailureNotice />}
      </Sheet>
    </>
  );
}
