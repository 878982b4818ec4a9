import { useMemo, type CSSProperties, type PropsWithChildren } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE_PORTRAIT_INSETS = { top: 54, right: 0, bottom: 34, left: 0 };
const PHONE_LANDSCAPE_INSETS = { top: 0, right: 54, bottom: 21, left: 54 };
const SMALL_PHONE_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };
const TABLET_INSETS = { top: 24, right: 0, bottom: 20, left: 0 };
const ABOVE_MODALS_Z_INDEX = 10_000;
const MIN_TABLET_SIDE = 600;
const MAX_SMALL_PHONE_WIDTH = 340;

function selectInsets(width: number, height: number) {
  if (Math.min(width, height) >= MIN_TABLET_SIDE) return TABLET_INSETS;
  if (width > height) return PHONE_LANDSCAPE_INSETS;
  return width <= MAX_SMALL_PHONE_WIDTH ? SMALL_PHONE_INSETS : PHONE_PORTRAIT_INSETS;
}

/** Stands in for SafeAreaProvider, and draws the bars that the insets are for. */
export function SystemBars({ isVisible, children }: PropsWithChildren<{ isVisible: boolean }>) {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = isVisible ? selectInsets(width, height) : NO_INSETS;
  const bars = (
    <>
      {insets.top > 0 && <StatusBar height={insets.top} />}
      {insets.bottom > 0 && <div style={{ ...styles.overlay, ...styles.homeIndicator }} />}
    </>
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        {createPortal(bars, document.body)}
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

function StatusBar({ height }: { height: number }) {
  return (
    <div
      aria-hidden
      data-testid="status-bar"
      style={{ ...styles.overlay, ...styles.statusBar, height }}
    >
      <svg width={40} height={14} fill="currentColor">
        <text y={13}>9:41</text>
      </svg>
      <svg width={50} height={14} fill="none" stroke="currentColor">
        <path d="M2 13V9M7 13V7M12 13V4M17 13V1" strokeWidth={3} />
        <rect x={25.5} y={1.5} width={21} height={11} rx={3.5} />
        <rect x={28} y={4} width={16} height={6} rx={1.5} fill="currentColor" />
      </svg>
    </div>
  );
}

const styles = {
  // White in this blend mode is dark on a light screen, and light on a dark one.
  overlay: {
    position: 'fixed',
    zIndex: ABOVE_MODALS_Z_INDEX,
    color: 'white',
    mixBlendMode: 'difference',
    pointerEvents: 'none',
  },
  statusBar: {
    inset: '0 32px auto 40px',
    display: 'flex',
    alignItems: 'center',
    justifyContent: 'space-between',
    font: '16px Inter_600SemiBold',
  },
  homeIndicator: {
    inset: 'auto calc(50% - 67px) 8px',
    height: 5,
    borderRadius: 3,
    background: 'currentColor',
  },
} satisfies Record<string, CSSProperties>;
