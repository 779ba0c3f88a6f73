import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
  /** Defaults to the start of the text in a row with an icon tile. */
  dividerInset?: number;
  style?: StyleProp<ViewStyle>;
}

const ICON_TILE_INSET = spacing.row + sizes.iconTile + spacing.md;

/** A card of rows with a divider between each pair of children. */
export function ListCard({ children, dividerInset = ICON_TILE_INSET, style }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card isPadded={false} style={style}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={dividerInset} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
