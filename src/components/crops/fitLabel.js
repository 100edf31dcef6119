// SVG text does not wrap, so lines are fitted by these widths of Inter SemiBold, in ems.
const NARROW = /[ iîíjlľrřtțť.,'’-]/;
const WIDE = /[mwMWжмфшщюЖМФШЩЮ]/;
const emsOfLetter = (letter) => (NARROW.test(letter) ? 0.33 : WIDE.test(letter) ? 0.9 : 0.62);
const emsOf = (text) => [...text].reduce((ems, letter) => ems + emsOfLetter(letter), 0);

const SMALLEST_FONT = 9.5;
const WRAP_MARGIN = 10;

function evenSplit(text) {
  const words = text.match(/[^ -]*[ -]|[^ -]+/g);
  const splits = words.map((_, i) =>
    [words.slice(0, i + 1), words.slice(i + 1)].map((part) => part.join('').trim()).filter(Boolean),
  );
  const widest = (lines) => Math.max(...lines.map(emsOf));
  return splits.reduce((best, lines) => (widest(lines) < widest(best) ? lines : best));
}

function shortened(line, ems) {
  if (emsOf(line) <= ems + 1e-6) return line;
  const letters = [...line];
  while (letters.length > 1 && emsOf(letters.join('')) + 1 > ems) letters.pop();
  return `${letters.join('')}…`;
}

function fit(text, width, fontSize) {
  if (emsOf(text) * fontSize <= width - WRAP_MARGIN) return { lines: [text], fontSize };
  const lines = evenSplit(text);
  const size = Math.max(
    SMALLEST_FONT,
    Math.min(fontSize, ...lines.map((line) => width / emsOf(line))),
  );
  return { lines: lines.map((line) => shortened(line, width / size)), fontSize: size };
}

const fitted = new Map();

/** Up to two lines and a font size that keep the text within a width. */
export function fitLabel(text, width, fontSize) {
  const key = `${width}/${fontSize}/${text}`;
  if (!fitted.has(key)) fitted.set(key, fit(text, width, fontSize));
  return fitted.get(key);
}
