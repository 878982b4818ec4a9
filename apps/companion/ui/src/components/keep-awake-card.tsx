import { Coffee } from 'lucide-react';

import type { PageProps } from '../page-props';
import { IconTile } from './icon-tile';
import { Row } from './row';

const TITLE = 'Keep this Mac awake';

/** Only the macOS app acts on the setting. */
export function KeepAwakeCard({ state, sendCommand }: PageProps) {
  if (state.platform !== 'macos') return null;
  const { shouldKeepAwake } = state.settings;
  return (
    <ul className="card">
      <Row
        leading={<IconTile icon={Coffee} />}
        title={TITLE}
        detail="While it’s plugged in. Your phone can’t reach a Mac that is asleep or locked."
      >
        <button
          type="button"
          className="switch"
          role="switch"
          aria-label={TITLE}
          aria-checked={shouldKeepAwake}
          onClick={() => sendCommand({ type: 'setKeepAwake', shouldKeepAwake: !shouldKeepAwake })}
        />
      </Row>
    </ul>
  );
}
