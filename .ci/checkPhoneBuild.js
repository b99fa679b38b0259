// Runs the steps of a release build that need neither Apple's nor Google's SDK.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const PLATFORMS = ['ios', 'android'];
const PROJECT_DIRECTORY = join(import.meta.dirname, '..');
const REACT_NATIVE_PATH = 'node_modules/.bin/react-native';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const BYTES_PER_MB = 1_000_000;

function runCommand(executablePath, commandArguments) {
  const { status, stdout, stderr } = spawnSync(
    executablePath,
    commandArguments,
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, API_URL: 'https://domelda.example.org' },
      encoding: 'utf8',
    },
  );
  if (status !== 0) {
    throw new Error(
      `${executablePath} exited with status ${status}\n${stderr || stdout}`,
    );
  }
  return stdout;
}

function assertNoDevelopmentModules(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath));
  const modulePaths = sources.map(source =>
    relative(PROJECT_DIRECTORY, source),
  );
  assert.ok(
    modulePaths.includes('App.js'),
    `${sourceMapPath} does not list App.js`,
  );
  const developmentPaths = modulePaths.filter(path =>
    /^(dev|test)\//.test(path),
  );
  assert.ok(
    developmentPaths.length === 0,
    `The production bundle holds ${developmentPaths.join(', ')}`,
  );
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(REACT_NATIVE_PATH, [
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentModules(sourceMapPath);
  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMb = statSync(bytecodePath).size / BYTES_PER_MB;
  console.log(`Hermes bytecode for ${platform}: ${sizeMb.toFixed(2)} MB`);
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    runCommand(REACT_NATIVE_PATH, ['config']),
  );
  for (const platform of PLATFORMS) {
    assert.ok(project[platform], `Autolinking found no ${platform} project`);
    for (const { name, platforms } of Object.values(dependencies)) {
      assert.ok(platforms[platform], `${name} is not linked for ${platform}`);
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries`);
}

function checkCodegen(outputDirectory) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  console.log('Codegen: passed');
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'domelda-build-'));
try {
  PLATFORMS.forEach(platform => checkBundle(platform, temporaryDirectory));
  checkAutolinking();
  checkCodegen(temporaryDirectory);
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
