import { RADII, SPACING, STANDING_POSE } from '@fitness/design-system';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  CornerGuides,
  Figure,
  HeroSurface,
  IconTile,
  NavigationBar,
  Row,
  RowGroup,
  Screen,
  ScreenTitle,
} from '../../../components';
import { useIsLargeText } from '../../../theme';

export function CameraPrimerScreen({ onContinue }: { onContinue: () => void }): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<NavigationBar kind="close" />} footer={<Button label="Continue" onPress={onContinue} />}>
      {!isLargeText && (
        <HeroSurface style={styles.hero}>
          <View style={styles.viewfinder}>
            <Figure pose={STANDING_POSE} />
            <CornerGuides />
          </View>
        </HeroSurface>
      )}
      <ScreenTitle title={'Your camera\ncounts the reps'} />
      <RowGroup>
        <Row
          leading={<IconTile icon={VideoOff} />}
          title="Never recorded or uploaded"
          subtitle="Each frame is checked, then discarded"
        />
        <Row leading={<IconTile icon={MicOff} />} title="No microphone" subtitle="The app never listens" />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    minHeight: 180,
    maxHeight: 300,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.xs,
    padding: 18,
    borderRadius: RADII.hero,
    alignItems: 'center',
  },
  viewfinder: { flex: 1, width: 160, paddingTop: SPACING.lg, paddingBottom: SPACING.xxs },
});
