import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { ListCard } from './ListCard';
import { Pulse } from './Pulse';

interface Props {
  width?: DimensionValue;
  height: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

interface ListProps {
  rowCount?: number;
  /** The size of the avatar or icon tile that the loaded rows will have. */
  leadingSize?: number;
}

/** One pulsing placeholder block. */
export function Skeleton({ width, height, borderRadius = radius.tag, style }: Props): ReactElement {
  return <Pulse style={[useStyles().block, { width, height, borderRadius }, style]} />;
}

/** The loading state of a `ListCard`: rows with a tile and two lines of text. */
export function SkeletonList({ rowCount = 4, leadingSize = sizes.iconTile }: ListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListCard dividerInset={spacing.row + leadingSize + spacing.md}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width={leadingSize} height={leadingSize} borderRadius={leadingSize / 3} />
            <View style={styles.lines}>
              <Skeleton width={index % 2 === 0 ? '48%' : '60%'} height={14} />
              <Skeleton width={index % 3 === 0 ? '90%' : '74%'} height={12} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  block: { backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.row,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
}));
