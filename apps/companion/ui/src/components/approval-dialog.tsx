import type { PendingApproval } from '../../../src/companion-state';
import { getHostNoun } from '../host-status';
import type { PageProps } from '../page-props';
import { useRemainingSeconds } from '../use-current-time';
import { Button } from './button';
import { getDeviceIcon } from './device-icon';
import { ModalDialog } from './modal-dialog';

export function ApprovalDialog({
  approval,
  state,
  sendCommand,
}: PageProps & { approval: PendingApproval }) {
  const { approvalId, displayName, model, address } = approval;
  const remainingSeconds = useRemainingSeconds(approval.expiresAtEpochMs);
  const rejectDevice = () => sendCommand({ type: 'rejectDevice', approvalId });
  const approveDevice = () => sendCommand({ type: 'approveDevice', approvalId });

  return (
    <ModalDialog
      icon={getDeviceIcon(model)}
      tone="accent"
      title="Allow this phone?"
      body={`It will be able to see and control the apps on ${getHostNoun(state)}.`}
      onCancel={rejectDevice}
    >
      <dl className="details">
        {Object.entries({ Name: displayName, Model: model, Address: address }).map(
          ([term, value]) => (
            <div key={term}>
              <dt>{term}</dt>
              <dd>
                <bdi>{value}</bdi>
              </dd>
            </div>
          ),
        )}
      </dl>
      <div className="button-pair">
        <Button size="large" onClick={rejectDevice}>
          Reject
        </Button>
        <Button size="large" variant="primary" onClick={approveDevice}>
          Approve
        </Button>
      </div>
      <p className="countdown" role="timer">
        Rejects by itself in {remainingSeconds} s
      </p>
    </ModalDialog>
  );
}
