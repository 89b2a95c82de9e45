/** Builds the release bundles, compiles them with hermesc, and checks that they hold no dev code. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { DEMO_LOGINS } from '../dev/seed/logins';

const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const DEV_SOURCE =
  /^(dev|e2e|tests|integration|benchmarks|node_modules\/react-native-web)\/|\.test\./;

function checkBundle(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const code = readFileSync(bundlePath, 'utf8');
  const findings = [
    ...sources
      .map(source => relative('.', resolve(source)))
      .filter(source => DEV_SOURCE.test(source)),
    ...Object.values(DEMO_LOGINS).filter(login => code.includes(login)),
  ];
  if (findings.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${findings.join(', ')}`);
  }
}

for (const platform of ['ios', 'android']) {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/main.jsbundle`;
  const bytecodePath = `${outputDirectory}/main.hbc`;
  mkdirSync(outputDirectory, { recursive: true });
  const bundleArguments = `bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${outputDirectory}`;
  execFileSync('node_modules/.bin/react-native', bundleArguments.split(' '), { stdio: 'inherit' });
  checkBundle(bundlePath);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 2 ** 20).toFixed(1)} MiB`);
}
