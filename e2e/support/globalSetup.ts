import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  PREVIEW_DIRECTORY,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  TEMPLATE_DATABASE,
} from './environment';
import { runCommand, runPythonModule } from './processes';

const PREVIEW_SOURCES = ['src', 'dev', 'babel.config.js', 'package-lock.json'];
const SERVER_SOURCES = ['server/tumako', 'server/dev', 'server/migrations', 'server/tests/fakes'];
const IGNORED_NAME =
  /^(\..*|dist|node_modules|__pycache__)$|\.(md|(test|fixtures)\.tsx?|tsbuildinfo)$/;

function listFiles(sourcePath: string): string[] {
  if (!existsSync(sourcePath) || IGNORED_NAME.test(path.basename(sourcePath))) {
    return [];
  }
  return statSync(sourcePath).isDirectory()
    ? readdirSync(sourcePath).flatMap(name => listFiles(path.join(sourcePath, name)))
    : [sourcePath];
}

function calculateDigest(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(source => listFiles(path.join(ROOT_DIRECTORY, source)))) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

async function buildIfChanged(
  outputDirectory: string,
  digest: string,
  buildOutput: () => Promise<unknown>,
): Promise<void> {
  const digestFile = path.join(outputDirectory, '.source-digest');
  if (!existsSync(digestFile) || readFileSync(digestFile, 'utf8') !== digest) {
    await buildOutput();
    writeFileSync(digestFile, digest);
  }
}

function exportPreview(): Promise<void> {
  return buildIfChanged(PREVIEW_DIRECTORY, calculateDigest(PREVIEW_SOURCES), () =>
    runCommand('npm', ['run', 'preview:export'], { cwd: ROOT_DIRECTORY }),
  );
}

function buildTemplateDatabase(): Promise<void> {
  const { name, url } = TEMPLATE_DATABASE;
  // The seed's history ends on the day of seeding.
  const digest = `${calculateDigest(SERVER_SOURCES)} ${new Date().toDateString()}`;
  return buildIfChanged(path.join(SERVER_DIRECTORY, 'var', name), digest, async () => {
    await runPythonModule(url, 'dev.database', 'drop');
    await runPythonModule(url, 'dev.prepare');
  });
}

export default async function prepareTestRun(): Promise<void> {
  await Promise.all([exportPreview(), buildTemplateDatabase()]);
}
