import type { Files } from '../../src/platform/Files';

/** The browser's file chooser stands in for the picker, and a download for the share sheet. */
export const browserFiles: Files = {
  pickFile: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        const decoder = new TextDecoder('utf-8', { fatal: true });
        resolve(
          file
            ? {
                name: file.name,
                sizeBytes: file.size,
                readText: async () => decoder.decode(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
  shareFile: ({ name, text }) => {
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(new Blob([text])),
      download: name,
    }).click();
    return Promise.resolve('shared');
  },
};
