import type { ReactElement } from 'react';
import { sizes, toneColors, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tile } from './Tile';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = sizes.iconTile }: Props): ReactElement {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={Math.round(size * 0.54)} color={toneColors[tone].foreground} />
    </Tile>
  );
}
