import type { AccessKey } from './accessKey';

const APOSTROPHE_PATTERN = /['`´ʻʼ‘’]/g;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const SORTABLE_NUMBER_LENGTH = 20;

/** Removes differences in case, accents (including ё and е), apostrophes and whitespace. */
export function foldText(text: string): string {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      // The letter й decomposes like an accented и, but it is a letter of its own.
      .replaceAll('и\u0306', 'й')
      .replace(COMBINING_MARK_PATTERN, '')
      .replace(APOSTROPHE_PATTERN, '')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

interface KeyText {
  foldedName: string;
  foldedId: string;
  /** Compares in natural order with `<`. */
  sortableName: string;
}

/** On Hermes, normalization and collation are calls into the operating system: run them once. */
const keyTextCache = new WeakMap<AccessKey, KeyText>();

export function getKeyText(key: AccessKey): KeyText {
  const cachedText = keyTextCache.get(key);
  if (cachedText !== undefined) {
    return cachedText;
  }
  const foldedName = foldText(key.name);
  const text = {
    foldedName,
    foldedId: foldText(key.id),
    sortableName: foldedName.replace(/\d+/g, digits =>
      digits.padStart(SORTABLE_NUMBER_LENGTH, '0'),
    ),
  };
  keyTextCache.set(key, text);
  return text;
}
