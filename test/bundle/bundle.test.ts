import { glob, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './runExpo.ts';

const MAX_BYTECODE_BYTES = 7_000_000;

let outputDirectory;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'gym-bundle-'));
  // The Hermes compiler is not built for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeArgs,
  ]);
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  async function findSourceMap() {
    const [mapFile] = await Array.fromAsync(glob(`${outputDirectory}/_expo/static/js/${platform}/*.map`));
    return mapFile;
  }

  async function getSourcePaths() {
    return JSON.parse(await readFile(await findSourceMap(), 'utf8')).sources;
  }

  test('holds source from mobile/ and contract/ only', async () => {
    const projectPaths = (await getSourcePaths()).filter(
      (source) => /\.tsx?$/.test(source) && !source.includes('node_modules'),
    );

    expect(new Set(projectPaths.map((source) => source.split('/').find(Boolean)))).toEqual(
      new Set(['mobile', 'contract']),
    );
  });

  test('holds no browser library', async () => {
    expect(
      (await getSourcePaths()).filter((source) => /node_modules\/(react-native-web|react-dom)\//.test(source)),
    ).toEqual([]);
  });

  test("holds Google's sign-in library only on Android, where it is linked", async () => {
    const hasLibrary = (await getSourcePaths()).some((source) => source.includes('node_modules/react-native-nitro-'));

    expect(hasLibrary).toBe(platform === 'android');
  });

  test('is at most 7 MB', async () => {
    const { size } = await stat((await findSourceMap()).replace(/\.map$/, ''));

    console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
    expect(size).toBeLessThanOrEqual(MAX_BYTECODE_BYTES);
  });
});
