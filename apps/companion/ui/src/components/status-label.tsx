import type { Tone } from '../host-status';

export function StatusLabel({ label, tone }: { label: string; tone: Tone }) {
  return (
    <span className="status-label" data-tone={tone}>
      {label}
    </span>
  );
}
