import type { Files, LocalFile } from '../../src/services/deviceServices';

const pickFile = (accept: string): Promise<LocalFile | null> =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              uri: URL.createObjectURL(file),
              name: file.name,
              mimeType: file.type,
            }
          : null,
      );
    };
    input.click();
  });

export const files: Files = {
  pickImage: () => pickFile('image/*'),
  pickDocument: () => pickFile(''),

  upload: async ({ url, headers, file, fields = {}, onProgress }) => {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', await (await fetch(file.uri)).blob(), file.name);

    return new Promise((resolve, reject) => {
      const request = new XMLHttpRequest();
      request.open('POST', url);
      Object.entries(headers).forEach(([name, value]) =>
        request.setRequestHeader(name, value),
      );
      request.upload.onprogress = event =>
        onProgress?.(event.loaded / event.total);
      request.onload = () =>
        resolve({ status: request.status, body: request.responseText });
      request.onerror = () => reject(new Error(`No response from url=${url}`));
      request.send(form);
    });
  },

  exportFile: async ({ name, mimeType, text }) => {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), {
      href,
      download: name,
    }).click();
  },
};
