import {assertSupportedResolution, computeOutputSize, selectJpegQuality} from './compressionPolicy';

describe('assertSupportedResolution', () => {
  test('accepts exactly 50 megapixels', () => {
    expect(() => assertSupportedResolution({width: 10_000, height: 5_000})).not.toThrow();
  });

  test('rejects more than 50 megapixels', () => {
    expect(() => assertSupportedResolution({width: 10_000, height: 5_001})).toThrow('10000x5001');
  });
});

describe('computeOutputSize', () => {
  test('scales a 12-megapixel photo to 3 megapixels', () => {
    expect(computeOutputSize({width: 3000, height: 4000})).toEqual({width: 1500, height: 2000});
  });

  test('keeps a long receipt 600 pixels wide', () => {
    expect(computeOutputSize({width: 1200, height: 10_000})).toEqual({width: 600, height: 5000});
  });

  test('does not enlarge a small image', () => {
    expect(computeOutputSize({width: 600, height: 800})).toEqual({width: 600, height: 800});
  });
});

describe('selectJpegQuality', () => {
  test('returns the highest quality within 300 KB', async () => {
    expect(await selectJpegQuality(async quality => quality * 4_500)).toBe(65);
  });

  test('returns the minimum quality when no quality meets the target', async () => {
    expect(await selectJpegQuality(async () => 900_000)).toBe(30);
  });
});
