import type { en } from './en';

type WithAnyText<Node> = {
  [Key in keyof Node]: Node[Key] extends string ? string : WithAnyText<Node[Key]>;
};

/**
 * The keys of the English catalog. Every language keeps both `_one` and `_other`: Hermes has no
 * plural rules, so i18next applies the English ones to all.
 */
export type Catalog = WithAnyText<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
