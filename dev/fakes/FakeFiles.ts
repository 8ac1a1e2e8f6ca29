import type { Files, OutgoingFile, PickedFile } from '../../src/platform/Files';

export class FakeFiles implements Files {
  /** What the picker returns; null cancels. */
  pickedFile: PickedFile | null = null;
  shareOutcome: 'shared' | 'cancelled' | 'failure' = 'shared';
  readonly sharedFiles: OutgoingFile[] = [];

  setPickedText(name: string, text: string): void {
    this.pickedFile = { name, sizeBytes: text.length, readText: () => Promise.resolve(text) };
  }

  pickFile(): Promise<PickedFile | null> {
    return Promise.resolve(this.pickedFile);
  }

  shareFile(file: OutgoingFile): Promise<'shared' | 'cancelled'> {
    if (this.shareOutcome === 'failure')
      return Promise.reject(new Error('Share rejected because shareOutcome is failure'));
    if (this.shareOutcome === 'shared') this.sharedFiles.push(file);
    return Promise.resolve(this.shareOutcome);
  }
}
