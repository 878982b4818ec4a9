import { colorsByScheme, radii, spacing } from '@remote-mac/theme';

function formatVariables(
  prefix: string,
  tokens: Record<string, string | number>,
  unit = '',
): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}: ${value}${unit};`)
    .join('');
}

/** Publishes the design tokens as CSS variables: `--color-accent`, `--space-lg`, `--radius-card`. */
export function applyTheme(): void {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`
    :root {
      ${formatVariables('color', colorsByScheme.light)}
      ${formatVariables('space', spacing, 'px')}
      ${formatVariables('radius', radii, 'px')}
    }
    @media (prefers-color-scheme: dark) {
      :root { ${formatVariables('color', colorsByScheme.dark)} }
    }
  `);
  document.adoptedStyleSheets = [sheet];
}
