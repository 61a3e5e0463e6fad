import { gzipSync } from 'node:zlib';
import { textOfFile } from '@/features/planImport/fileText';

test('a packed plan with one changed byte is refused, not misread', async () => {
  const bytes = gzipSync('<plan><entry skillID="3300" level="1" /></plan>', { level: 0 });
  bytes.write('5', bytes.indexOf('"1"') + 1);

  expect(await textOfFile({ size: bytes.length, read: async () => bytes })).toEqual({
    refusal: 'damaged',
  });
});
