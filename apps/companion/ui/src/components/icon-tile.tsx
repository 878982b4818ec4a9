import type { LucideIcon } from 'lucide-react';

import type { Tone } from '../host-status';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 'small' | 'large';
}

export function IconTile({ icon: Icon, tone = 'neutral', size = 'small' }: IconTileProps) {
  return (
    <span className="icon-tile" data-tone={tone} data-size={size}>
      <Icon />
    </span>
  );
}
