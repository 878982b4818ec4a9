import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Tone } from '../host-status';
import { IconTile } from './icon-tile';

export interface Message {
  icon: LucideIcon;
  tone: Tone;
  title: ReactNode;
  body: ReactNode;
}

/** An empty, finished or failed state. `children` are its actions. */
export function MessageView({
  icon,
  tone,
  title,
  body,
  children,
}: Message & { children?: ReactNode }) {
  return (
    <div className="message-view">
      <div className="message" role="status">
        <IconTile icon={icon} tone={tone} size="large" />
        <h2>{title}</h2>
        <p>{body}</p>
      </div>
      {children}
    </div>
  );
}
