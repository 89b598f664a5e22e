import { en } from './en';
import { ru } from './ru';
import { uz } from './uz';

const PLURAL_SUFFIX_PATTERN = /_(one|few|many|other)$/;

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** Returns "key: placeholders" for each message, with the plural forms of a message merged. */
function getSignatures(dictionary) {
  const signatures = flattenMessages(dictionary).map(
    ([key, text]) => `${key.replace(PLURAL_SUFFIX_PATTERN, '')}: ${text.match(/{{\w+}}/g)?.sort()}`,
  );
  return [...new Set(signatures)].sort();
}

it.each(Object.entries({ ru, uz }))(
  '%s has the keys and placeholders of en',
  (_language, dictionary) => {
    expect(getSignatures(dictionary)).toEqual(getSignatures(en));
  },
);

describe.each(Object.entries({ en, ru, uz }))('%s', (language, dictionary) => {
  const messages = flattenMessages(dictionary);

  it('has exactly the plural forms of its language', () => {
    const pluralKeys = messages.map(([key]) => key).filter(key => PLURAL_SUFFIX_PATTERN.test(key));
    const stems = new Set(pluralKeys.map(key => key.replace(PLURAL_SUFFIX_PATTERN, '')));
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();

    const expectedKeys = [...stems].flatMap(stem =>
      pluralCategories.map(category => `${stem}_${category}`),
    );
    expect(pluralKeys.sort()).toEqual(expectedKeys.sort());
  });

  it('has no placeholder after one for text from a user', () => {
    expect(messages.filter(([, text]) => /{{(name|id)}}.*{{/.test(text))).toEqual([]);
  });
});

it('writes Uzbek with modifier letters and not with ASCII apostrophes', () => {
  expect(flattenMessages(uz).filter(([, text]) => /['`’‘]/.test(text))).toEqual([]);
});
