import type { LayoutMode } from '@remote-mac/protocol';

import { SegmentedControl } from './segmented-control';

interface Props {
  label: string;
  value: LayoutMode;
  onChange(layoutMode: LayoutMode): void;
}

const OPTIONS = [
  { value: 'fitWidth', label: 'Fit width' },
  { value: 'fitHeight', label: 'Fit height' },
  { value: 'readable', label: 'Readable' },
] as const;

export function LayoutModeControl(props: Props) {
  return <SegmentedControl options={OPTIONS} {...props} />;
}
