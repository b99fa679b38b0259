import { join } from 'node:path';
import Metro from 'metro';

function reportBundlingError(event) {
  if (event.type === 'bundling_error') {
    console.error(`Preview bundle failed: ${event.error.message}`);
  }
}

const previewConfig = await Metro.loadConfig({
  config: join(import.meta.dirname, 'preview/metro.config.cjs'),
});
const config = { ...previewConfig, reporter: { update: reportBundlingError } };

// Resolves with { middleware, end }. The middleware rebuilds changed files on each request.
export function startPreviewBundler() {
  return Metro.createConnectMiddleware(config, { watch: true });
}

// A development build, so that React's warnings reach the browser console.
export async function buildPreviewBundle(outputPath) {
  await Metro.runBuild(config, {
    entry: 'dev/preview/index.js',
    platform: 'web',
    dev: true,
    minify: false,
    bundleOut: outputPath,
  });
}
