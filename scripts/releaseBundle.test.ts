import { findBundleErrors, type ReleaseBundle } from './releaseBundle';

function createBundle(overrides: Partial<ReleaseBundle>): ReleaseBundle {
  return {
    platform: 'android',
    javaScriptBytes: 1,
    bytecodeBytes: 1,
    sourcePaths: ['index.js'],
    ...overrides,
  };
}

test.each(['dev/devices/share.ts', 'src/testing/render.tsx'])(
  'rejects a bundle that contains %s',
  (sourcePath) => {
    const actual = findBundleErrors(
      createBundle({ sourcePaths: [sourcePath] })
    );

    expect(actual).toEqual([
      `android bundle contains development code: ${sourcePath}`,
    ]);
  }
);

test("accepts a dependency's own dev directory", () => {
  const sourcePaths = ['node_modules/library/dev/index.js'];

  expect(findBundleErrors(createBundle({ sourcePaths }))).toEqual([]);
});

test('accepts a bundle of exactly 3.0 MB', () => {
  expect(
    findBundleErrors(createBundle({ javaScriptBytes: 3_000_000 }))
  ).toEqual([]);
});

test('rejects a bundle over 3.0 MB', () => {
  const actual = findBundleErrors(createBundle({ javaScriptBytes: 3_000_001 }));

  expect(actual).toEqual([
    'android bundle is 3000001 bytes; the limit is 3000000',
  ]);
});
