import type { TextSpan } from '../drawing/monospace';

const PLAIN_COLOR = '#E3E6EC';
const KEYWORDS =
  'import|from|export|function|const|let|return|if|else|type|interface|new|async|await|true|false|null';

/** In order of precedence. The patterns hold no capturing groups. */
const TOKEN_RULES = [
  { pattern: String.raw`\/\/.*`, color: '#7F8898' },
  { pattern: String.raw`"[^"]*"|'[^']*'`, color: '#FFC777' },
  { pattern: String.raw`\b(?:${KEYWORDS})\b`, color: '#FF8AC2' },
  { pattern: String.raw`\b\d+(?:\.\d+)?\b`, color: '#C7A5FF' },
  { pattern: String.raw`\b(?:[A-Z]\w*|\w+(?=\()|string|number|boolean)\b`, color: '#7CD1FF' },
];
const TOKEN_PATTERN = new RegExp(TOKEN_RULES.map(({ pattern }) => `(${pattern})`).join('|'), 'g');

/** Colors one line of TypeScript. */
export function highlightLine(line: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let offset = 0;
  for (const match of line.matchAll(TOKEN_PATTERN)) {
    const rule = TOKEN_RULES.find((_, ruleIndex) => match[ruleIndex + 1] !== undefined);
    spans.push(
      { text: line.slice(offset, match.index), color: PLAIN_COLOR },
      { text: match[0], color: rule?.color ?? PLAIN_COLOR },
    );
    offset = match.index + match[0].length;
  }
  return [...spans, { text: line.slice(offset), color: PLAIN_COLOR }];
}
