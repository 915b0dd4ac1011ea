// Serves a static build of the preview to the browser flows, so that no edit reloads a page.
// Usage: servePreviewBuild.mts PORT OUTPUT_DIRECTORY
import { build, preview } from 'vite';

async function servePreviewBuild(port: number, outDir: string): Promise<void> {
  // React and React Native report warnings, which fail a flow, only in development builds.
  process.env.NODE_ENV = 'development';
  await build({ mode: 'development', logLevel: 'error', build: { outDir } });
  await preview({ logLevel: 'error', build: { outDir }, preview: { port } });
}

const [port, outputDirectory] = process.argv.slice(2);
void servePreviewBuild(Number(port), outputDirectory);
