import { deflateSync, gzipSync, Inflate } from 'fflate';

import { decompressBytes, OutputLimitError } from './compression';

const content = Uint8Array.from({ length: 300_000 }, (_, index) => (index * index) % 65_521);

describe.each([
  ['deflate', deflateSync],
  ['gzip', gzipSync],
] as const)('%s', (format, compress) => {
  const bytes = compress(content);

  test('output of exactly the limit is returned', () => {
    expect(Buffer.compare(decompressBytes(bytes, format, content.length), content)).toBe(0);
  });

  test('output of one byte more than the limit is refused', () => {
    expect(() => decompressBytes(bytes, format, content.length - 1)).toThrow(OutputLimitError);
  });

  test('truncated input is refused', () => {
    expect(() => decompressBytes(bytes.subarray(0, -50), format, content.length)).toThrow();
  });
});

test('the input after the limit is not decoded', () => {
  const bomb = deflateSync(new Uint8Array(2 ** 24));
  const push = jest.spyOn(Inflate.prototype, 'push');

  expect(() => decompressBytes(bomb, 'deflate', 100)).toThrow(OutputLimitError);

  expect(push).toHaveBeenCalledTimes(1);
  expect(push.mock.calls[0][0].length).toBeLessThan(bomb.length);
  push.mockRestore();
});
