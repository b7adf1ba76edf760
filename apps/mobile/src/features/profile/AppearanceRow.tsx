import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, CheckBadge, Divider, Pressable, Row, Sheet } from '../../components';
import { useAppData, useAppearance } from '../../data/hooks';
import type { Appearance } from '../../database/deviceSettings';
import { useServices } from '../../services/ServicesContext';
import { SaveFailureNotice } from './SaveFailureNotice';

const OPTIONS: { value: Appearance; title: string; subtitle: string; icon: LucideIcon }[] = [
  { value: 'system', title: 'System', subtitle: 'Follows your phone’s setting', icon: Smartphone },
  { value: 'light', title: 'Light', subtitle: 'Easier to read in daylight', icon: Sun },
  { value: 'dark', title: 'Dark', subtitle: 'Less glare in the bunk room', icon: Moon },
];

export function AppearanceRow(): ReactNode {
  const { haptics } = useServices();
  const { setAppearance } = useAppData();
  const appearance = useAppearance();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function selectAppearance(value: Appearance): void {
    haptics.playEffect('selection');
    setHasSaveFailed(setAppearance(value).kind === 'failed');
  }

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
        <View role="radiogroup" aria-label="Appearance">
          {OPTIONS.map(({ value, ...rowProps }, index) => (
            <Fragment key={value}>
              {index > 0 && <Divider />}
              <Pressable
                role="radio"
                aria-label={rowProps.title}
                aria-checked={value === appearance}
                onPress={() => selectAppearance(value)}
              >
                <Row {...rowProps} trailing={value === appearance && <CheckBadge variant="inverse" />} />
              </Pressable>
            </Fragment>
          ))}
        </View>
        {hasSaveFailed && <SaveFailureNotice />}
      </Sheet>
    </>
  );
}
