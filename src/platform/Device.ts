export interface Device {
  readonly appVersion: string;
  /** The user's preferred languages as BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The region's decimal separator, which the decimal keypad shows in every app language. */
  getDecimalSeparator(): string;
}
