export type FileType = 'json' | 'csv';

export type PickedFile = {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8; rejects when it cannot be read or decoded. */
  readText(): Promise<string>;
};

export type OutgoingFile = { name: string; type: FileType; text: string };

export interface Files {
  /** Opens the document picker. Resolves null when the user cancels. */
  pickFile(type: FileType): Promise<PickedFile | null>;
  /** Opens the share sheet. */
  shareFile(file: OutgoingFile): Promise<'shared' | 'cancelled'>;
}
