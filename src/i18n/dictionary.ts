import type { en } from './en';

type PluralKeys<Key, Category extends string> = Key extends `${infer Stem}_other`
  ? `${Stem}_${Category}`
  : Key;

type Translation<Messages, Category extends string> = {
  [Key in keyof Messages as PluralKeys<Key, Category>]: Messages[Key] extends string
    ? string
    : Translation<Messages[Key], Category>;
};

/** The keys of the English dictionary, with one message for each plural category of a language. */
export type Dictionary<Category extends string> = Translation<typeof en, Category>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
