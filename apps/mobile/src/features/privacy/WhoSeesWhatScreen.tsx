import { SPACING } from '@fitness/design-system';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  goBack,
  HeroCard,
  Icon,
  IconTile,
  NavigationBar,
  Row,
  RowGroup,
  Screen,
  ScreenTitle,
  Text,
} from '../../components';
import { useFirstScreenPath } from '../../shell/useFirstScreenPath';
import { useIsLargeText } from '../../theme';
import { AccessTable } from './AccessTable';

export function WhoSeesWhatScreen(): ReactNode {
  const firstScreenPath = useFirstScreenPath();
  const isLargeText = useIsLargeText();
  return (
    <Screen header={<NavigationBar label="Privacy" onPress={() => goBack(firstScreenPath)} />}>
      <ScreenTitle title="Who sees what" />
      <HeroCard contentStyle={styles.hero}>
        {!isLargeText && <Icon icon={VideoOff} size={44} strokeWidth={1.6} color="accentText" />}
        <View style={styles.heroTexts}>
          <Text role="heading" variant="heading" size={27}>
            Nobody gets your video
          </Text>
          <Text variant="caption" color="textSecondary">
            Each frame is checked on this phone, then discarded. Nothing is recorded.
          </Text>
        </View>
      </HeroCard>
      <AccessTable />
      <RowGroup>
        <Row
          title="No third-party tracking"
          subtitle="Pose analysis reports to no one"
          leading={<IconTile icon={EyeOff} />}
        />
        <Row title="No microphone" subtitle="The app never asks for it" leading={<IconTile icon={MicOff} />} />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heroTexts: { flex: 1, gap: 2 },
});
