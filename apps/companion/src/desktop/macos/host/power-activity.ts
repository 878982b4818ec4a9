import { coalesceCalls } from '../../../coalesce-calls';
import { runInBackground } from '../../../errors';
import type { Params } from '../bridge/messages';
import type { MacContext } from '../mac-context';

type ActivityMode = Params<'setActivity'>['mode'];

interface PowerConditions {
  isStreaming: boolean;
  shouldKeepAwake: boolean;
  isOnExternalPower: boolean;
}

/** Keeps the display on, because display sleep is followed by a lock that shuts the phone out. */
export class PowerActivity {
  private conditions = { isStreaming: false, shouldKeepAwake: false, isOnExternalPower: false };
  private appliedMode: ActivityMode = 'idle';

  constructor(private readonly context: MacContext) {}

  updateConditions(changes: Partial<PowerConditions>): void {
    this.conditions = { ...this.conditions, ...changes };
    runInBackground(this.context.logger, 'Changing the power activity', this.applyMode());
  }

  private readonly applyMode = coalesceCalls(async () => {
    const mode = selectMode(this.conditions);
    if (mode === this.appliedMode) return;
    await this.context.bridge.sendRequest('setActivity', { mode });
    this.appliedMode = mode;
  });
}

function selectMode({
  isStreaming,
  shouldKeepAwake,
  isOnExternalPower,
}: PowerConditions): ActivityMode {
  if (isStreaming) return 'streaming';
  return shouldKeepAwake && isOnExternalPower ? 'keepAwake' : 'idle';
}
