import type { PropsWithChildren } from 'react';

import { Screen } from '../../ui/screen';
import { StackHeader } from '../../ui/screen-header';

interface Props extends PropsWithChildren {
  isTransparent?: boolean;
}

export function PairFrame({ isTransparent, children }: Props) {
  return (
    <Screen isTransparent={isTransparent}>
      <StackHeader title="Pair a desktop" />
      {children}
    </Screen>
  );
}
