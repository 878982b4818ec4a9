import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';

/** ISO/IEC 18004 requires a light margin of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

function createModulePath(text: string): { pathData: string; moduleCount: number } {
  // A screen has no damage to correct, and the lowest level gives the largest modules.
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'L' });
  const squares = Array.from(modules.data, (isDark, index) =>
    isDark ? `M${index % modules.size} ${Math.floor(index / modules.size)}h1v1h-1z` : '',
  );
  return { pathData: squares.join(''), moduleCount: modules.size };
}

export function QrCodeImage({ text }: { text: string }) {
  const { pathData, moduleCount } = useMemo(() => createModulePath(text), [text]);
  const origin = -QUIET_ZONE_MODULE_COUNT;
  const size = moduleCount + 2 * QUIET_ZONE_MODULE_COUNT;
  return (
    <svg
      className="qr-code"
      viewBox={`${origin} ${origin} ${size} ${size}`}
      role="img"
      aria-label="Pairing code"
    >
      <path d={pathData} shapeRendering="crispEdges" />
    </svg>
  );
}
