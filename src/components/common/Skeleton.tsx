import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, type Theme, useStyles } from '@/theme';
import { Card } from './Card';
import { Column, Row } from './Layout';

export interface SkeletonProps {
  /** The heights of the blocks above the rows, such as a summary card. */
  blockHeights?: number[];
  rowCount?: number;
}

export function Skeleton({
  blockHeights = [],
  rowCount = 4,
}: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {blockHeights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index}>
          <Row>
            <View style={styles.tile} />
            <Column gap={8} isFlexible>
              <View style={[styles.line, { width: '65%' }]} />
              <View style={[styles.line, { width: '40%' }]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const createStyles = ({ colors, tones }: Theme) =>
  StyleSheet.create({
    block: { borderRadius: radii.card, backgroundColor: colors.border },
    tile: {
      width: 40,
      height: 40,
      borderRadius: radii.control,
      backgroundColor: tones.gray.fill,
    },
    line: {
      height: 12,
      borderRadius: radii.pill,
      backgroundColor: tones.gray.fill,
    },
  });
