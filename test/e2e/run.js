// Usage: node test/e2e/run.js [--node-test-option=value] [test files]
import { spawnSync } from 'node:child_process';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildPreviewBundle } from '../../dev/previewBundler.js';
import { exitOnSetupError } from '../../dev/SetupError.js';
import { findChromiumPath } from './support/chromium.js';

async function getTestArguments() {
  const givenArguments = process.argv.slice(2);
  if (givenArguments.some(argument => argument.endsWith('.js'))) {
    return givenArguments;
  }
  const fileNames = await readdir(import.meta.dirname);
  const testPaths = fileNames
    .filter(fileName => fileName.endsWith('.test.js'))
    .map(fileName => join(import.meta.dirname, fileName));
  return [...givenArguments, ...testPaths];
}

async function runTests() {
  const chromiumPath = findChromiumPath();
  const outputDirectory = await mkdtemp(join(tmpdir(), 'domelda-preview-'));
  try {
    const bundlePath = join(outputDirectory, 'preview.js');
    console.log('Building the browser preview…');
    await buildPreviewBundle(bundlePath);
    const { status } = spawnSync(
      process.execPath,
      [
        '--test',
        '--test-reporter=spec',
        '--test-concurrency=2',
        ...(await getTestArguments()),
      ],
      {
        stdio: 'inherit',
        env: {
          ...process.env,
          CHROMIUM_PATH: chromiumPath,
          PREVIEW_BUNDLE_FILE: bundlePath,
        },
      },
    );
    process.exitCode = status ?? 1;
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

await runTests().catch(exitOnSetupError);
