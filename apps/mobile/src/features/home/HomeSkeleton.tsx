import { CONTROL_HEIGHT, MIN_TARGET_SIZE, RADII, SPACING } from '@fitness/design-system';
import { DAYS_PER_WEEK, formatDate, type IsoDate } from '@fitness/programs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, ScreenTitle, Skeleton, SkeletonGroup, Spacer } from '../../components';

const TILE_COUNT = 4;

export function HomeSkeleton({ today }: { today: IsoDate }): ReactNode {
  return (
    <>
      <ScreenTitle title="Today" overline={formatDate(today, 'weekdayMonthDay')} />
      <SkeletonGroup label="Loading your program">
        <Card style={styles.week}>
          {Array.from({ length: DAYS_PER_WEEK }, (_, index) => (
            <View key={index} style={styles.day}>
              <Skeleton width={12} height={12} />
              <Skeleton width={36} height={36} radius={RADII.full} />
            </View>
          ))}
        </Card>
        <Card style={styles.hero}>
          <View style={styles.heroTexts}>
            <Skeleton width={120} height={12} />
            <Skeleton width={150} height={24} radius={8} />
            <Skeleton width={110} height={24} radius={8} />
            <Spacer />
            <Skeleton width={76} height={60} radius={8} />
          </View>
          <Skeleton height={15} radius={0} />
          <View style={styles.heroFooter}>
            <Skeleton height={CONTROL_HEIGHT} radius={RADII.button} />
          </View>
        </Card>
        <View style={styles.tiles}>
          {Array.from({ length: TILE_COUNT }, (_, index) => (
            <View key={index} style={styles.tile}>
              <Skeleton height={66} />
              <Skeleton width="80%" height={12} />
              <Skeleton width="50%" height={12} />
            </View>
          ))}
        </View>
        <Skeleton height={MIN_TARGET_SIZE} radius={RADII.notice} />
      </SkeletonGroup>
    </>
  );
}

const styles = StyleSheet.create({
  week: { height: 111, flexDirection: 'row', paddingHorizontal: 6, paddingTop: SPACING.sm },
  day: { flex: 1, alignItems: 'center', gap: 6 },
  hero: { padding: 0, borderRadius: RADII.hero },
  heroTexts: { height: 215, padding: 18, gap: 10 },
  heroFooter: { padding: 13 },
  tiles: { flexDirection: 'row', gap: SPACING.xs },
  tile: { flex: 1, gap: 9 },
});
