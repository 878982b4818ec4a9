import { sizes } from '@remote-mac/theme';
import type { PropsWithChildren, ReactNode } from 'react';

import { IconTile } from './icon-tile';
import { Message } from './message';
import type { Problem } from './problems';
import { ScreenBody } from './screen-body';
import { useIsShortScreen } from './use-is-short-screen';

const SHORT_SCREEN_TILE_SIZE = 56;

interface Props extends PropsWithChildren, Problem {
  actions?: ReactNode;
}

/** Fills its parent with an icon, a title, one sentence on what to do, and the actions. */
export function BlockingState({ icon, iconColor, title, message, actions, children }: Props) {
  const tileSize = useIsShortScreen() ? SHORT_SCREEN_TILE_SIZE : sizes.messageIcon;
  return (
    <ScreenBody isCentered actions={actions}>
      <Message
        picture={<IconTile icon={icon} color={iconColor} size={tileSize} />}
        title={title}
        message={message}
      />
      {children}
    </ScreenBody>
  );
}
