export interface Network {
  /** True only when the device has no connection of any type. */
  isOffline(): Promise<boolean>;
}
