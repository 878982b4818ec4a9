const SENTENCES = [
  'The build passed: 42 tests, 0 failures.',
  'Съешь же ещё этих мягких французских булок.',
  'Ταχίστη αλώπηξ βαφής ψημένη γη.',
  '天地玄黄宇宙洪荒日月盈昃辰宿列张寒来暑往秋收冬藏。',
  'いろはにほへとちりぬるをわかよたれそ。',
  '다람쥐 헌 쳇바퀴에 타고파.',
  'Œuvre déjà prête, größer, año 👋🎉🚀',
];

/** `characterCount` code points from seven scripts, with newlines and tabs. */
export function createMixedText(characterCount: number): string {
  const paragraph = SENTENCES.map((sentence, index) => sentence + (index % 2 ? '\n' : '\t')).join(
    '',
  );
  const characters = Array.from(paragraph);
  return Array.from(
    { length: characterCount },
    (_, index) => characters[index % characters.length],
  ).join('');
}

/** `characterCount` different Chinese characters. */
export function createDistinctText(characterCount: number): string {
  return Array.from({ length: characterCount }, (_, index) =>
    String.fromCodePoint(0x4e00 + index),
  ).join('');
}
