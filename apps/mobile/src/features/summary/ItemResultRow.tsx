import type { ReactNode } from 'react';
import { ExerciseThumbnail, ProgressBar, Row, Text } from '../../components';
import { useIsLargeText } from '../../theme';
import type { ItemResult } from './itemResults';

export function ItemResultRow({ result }: { result: ItemResult }): ReactNode {
  const isLargeText = useIsLargeText();
  const { exercise, detailText, repsVerified, repsPrescribed, verifiedFraction } = result;
  return (
    <Row
      leading={exercise && !isLargeText && <ExerciseThumbnail movement={exercise} />}
      title={exercise?.name ?? 'Other exercise'}
      subtitle={detailText}
      trailing={
        <Text variant="metric30" size={26}>
          {repsVerified}
          <Text variant="section" size={18} color="textTertiary">{` / ${repsPrescribed}`}</Text>
        </Text>
      }
    >
      <ProgressBar fraction={verifiedFraction} color={verifiedFraction === 1 ? 'accentText' : 'warning'} />
    </Row>
  );
}
