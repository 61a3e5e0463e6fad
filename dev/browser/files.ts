import type { Files } from '@/platform/ports';

export const files: Files = {
  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    document.body.append(input);
    await new Promise((closed) => {
      input.addEventListener('change', closed);
      input.addEventListener('cancel', closed);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      read: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  async share({ name, mimeType }, fill) {
    const pieces: BlobPart[] = [];
    await fill((bytes) => pieces.push(bytes.slice()));
    const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  // A page keeps no copies, and its images are in the browser's own cache.
  clearCaches: async () => {},
};
