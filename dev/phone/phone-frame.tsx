import { useState, type CSSProperties } from 'react';
import { useWindowDimensions } from 'react-native';

const PORTRAIT_SIZE = { width: 390, height: 844 };
const LANDSCAPE_SIZE = { width: 844, height: 390 };
const BEZEL_WIDTH = 10;
const PAGE_MARGIN = 40;

/** Shows this page again in a phone-sized iframe, which gives the app a window of that size. */
export function PhoneFrame() {
  const [isLandscape, setIsLandscape] = useState(false);
  const pageSize = useWindowDimensions();
  const size = isLandscape ? LANDSCAPE_SIZE : PORTRAIT_SIZE;
  const scale = Math.min(
    1,
    pageSize.width / (size.width + PAGE_MARGIN),
    pageSize.height / (size.height + PAGE_MARGIN),
  );
  return (
    <main style={styles.page}>
      <div style={{ ...styles.phone, transform: `translate(-50%, -50%) scale(${scale})` }}>
        <iframe title="Phone" src={location.href} style={{ ...styles.screen, ...size }} />
      </div>
      <button onClick={() => setIsLandscape(!isLandscape)} style={styles.button}>
        Rotate
      </button>
      <p style={styles.hint}>
        The scanner reads the companion’s current code, or one that you paste.
      </p>
    </main>
  );
}

const styles = {
  page: { flex: 1, background: 'light-dark(#D9DCE4, #262A33)' },
  phone: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    border: `${BEZEL_WIDTH}px solid #14161A`,
    borderRadius: 56,
    background: '#14161A',
  },
  screen: { display: 'block', border: 0, clipPath: 'inset(0 round 46px)' },
  button: {
    position: 'absolute',
    top: 16,
    right: 16,
    padding: '12px 20px',
    border: 0,
    borderRadius: 24,
    background: 'light-dark(#FFFFFF, #14161A)',
    font: '600 14px system-ui',
    cursor: 'pointer',
  },
  hint: {
    position: 'absolute',
    top: 56,
    right: 16,
    width: 130,
    textAlign: 'right',
    font: '12px/16px system-ui',
  },
} satisfies Record<string, CSSProperties>;
