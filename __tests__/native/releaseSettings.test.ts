import { assertReleaseApiUrl, computeVersionCode } from '../../plugins/releaseSettings';
import { addReleaseSigning } from '../../plugins/withReleaseSigning';

describe('the release API address', () => {
  it.each(['https://sync.example.com', 'https://example.com:8443/rallybook/'])(
    'accepts %s',
    (url) => {
      expect(() => assertReleaseApiUrl(url)).not.toThrow();
    },
  );

  it.each([
    undefined,
    '',
    'http://sync.example.com',
    'sync.example.com',
    'https://',
    'https://example.com ',
    'https://example.com?key=1',
  ])('rejects %j', (url) => {
    expect(() => assertReleaseApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
  });
});

describe('the version code', () => {
  it.each([
    ['1.0.0', 1_000_000],
    ['1.2.3', 1_002_003],
    ['2.10.0', 2_010_000],
  ])('of %s is %i', (version, expected) => {
    expect(computeVersionCode(version)).toBe(expected);
  });

  it.each(['1.0', '1.0.0-beta.1', '1.0.1000'])('rejects %s', (version) => {
    expect(() => computeVersionCode(version)).toThrow('version must be major.minor.patch');
  });
});

describe('release signing', () => {
  const buildScript = `
    signingConfigs {
    }
    buildTypes {
        debug {
            signingConfig signingConfigs.debug
        }
        release {
            signingConfig signingConfigs.debug
        }
    }`;

  it('replaces the debug key in the release build type only', () => {
    expect(addReleaseSigning(buildScript).match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.debug',
      'signingConfigs.release',
    ]);
  });

  it('fails on a build script that it does not recognize', () => {
    const changedScript = buildScript.replaceAll('signingConfig ', 'signingConfig = ');

    expect(() => addReleaseSigning(changedScript)).toThrow('build.gradle has no match');
  });
});
