import { SPACING, type ColorToken } from '@fitness/design-system';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../../theme';
import { Emblem } from '../brand/Emblem';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';

const MIN_EMBLEM_HEIGHT = 148;
const EMBLEM_HEIGHT_FRACTIONS = { withChildren: 0.24, withoutChildren: 0.33 };

interface StateScreenProps extends PropsWithChildren {
  icon: LucideIcon;
  iconColor?: ColorToken;
  title: string;
  description: string;
  header?: ReactNode;
  footer: ReactNode;
}

/** A screen that says what happened and offers the next action in `footer`. */
export function StateScreen({
  icon,
  iconColor,
  title,
  description,
  header,
  footer,
  children,
}: StateScreenProps): ReactNode {
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const heightFraction = children ? EMBLEM_HEIGHT_FRACTIONS.withChildren : EMBLEM_HEIGHT_FRACTIONS.withoutChildren;
  useAnnouncement(title);
  return (
    <Screen header={header} footer={footer}>
      {!isLargeText && (
        <View style={styles.emblem}>
          <Emblem
            icon={icon}
            color={iconColor}
            height={Math.max(MIN_EMBLEM_HEIGHT, Math.round(height * heightFraction))}
          />
        </View>
      )}
      <ScreenTitle title={title} description={description} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emblem: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});
