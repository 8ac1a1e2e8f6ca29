import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** CloudKit. Each method resolves a `SyncResult`, a generic type that codegen cannot express. */
export interface Spec extends TurboModule {
  getAccount(): Promise<CodegenTypes.UnsafeObject>;
  createZone(): Promise<CodegenTypes.UnsafeObject>;
  fetchChanges(changeToken: string | null): Promise<CodegenTypes.UnsafeObject>;
  /** `recordsJson` is a JSON array of `SyncRecord`. */
  saveRecords(recordsJson: string): Promise<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSyncStore');
