import {
  findAutolinkingErrors,
  findCodegenErrors,
  listNativeDependencies,
} from './nativeDependencies';

const keychain = {
  name: 'react-native-keychain',
  codegenName: 'RNKeychainSpec',
};

test('lists a dependency with native code', () => {
  expect(listNativeDependencies()).toContainEqual(keychain);
});

test('omits a JavaScript-only dependency', () => {
  const actual = listNativeDependencies().map(({ name }) => name);

  expect(actual).not.toContain('axios');
});

test('reports the platform on which a dependency is not autolinked', () => {
  const dependencies = {
    [keychain.name]: { platforms: { android: {}, ios: null } },
  };

  const actual = findAutolinkingErrors([keychain], { dependencies });

  expect(actual).toEqual(['react-native-keychain is not autolinked on ios']);
});

test('reports both platforms for a dependency that autolinking omits', () => {
  expect(findAutolinkingErrors([keychain], { dependencies: {} })).toHaveLength(
    2
  );
});

test('reports a missing codegen header', () => {
  const actual = findCodegenErrors([keychain], 'ios', ['jni/rnsvg.h']);

  expect(actual).toEqual([
    'codegen wrote no RNKeychainSpec.h for react-native-keychain on ios',
  ]);
});

test('expects no codegen header from a legacy module', () => {
  const legacyModule = { name: 'react-native-device-info' };

  expect(findCodegenErrors([legacyModule], 'ios', [])).toEqual([]);
});
