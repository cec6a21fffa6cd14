import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnConfigurationError } from '@gym/server/configurationError';
import { startPreview } from '../preview/support/startPreview.ts';
import { lengthenNames } from './lengthenNames.ts';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');
const DEFAULT_WIDTH = '390';
const ANIMATION_SETTLE_MS = 500;

// Usage: npm run screenshots -- [NAME_PREFIX…] [--width 320] [--text-scale 2] [--long-names] [--scale 2] [--jobs 2]
const { values: options, positionals: namePrefixes } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: DEFAULT_WIDTH },
    'text-scale': { type: 'string', default: '1' },
    'long-names': { type: 'boolean', default: false },
    scale: { type: 'string', default: '1' },
    jobs: { type: 'string', default: '1' },
  },
});

const variantSuffix = [
  options.width !== DEFAULT_WIDTH && `--width-${options.width}`,
  options['text-scale'] !== '1' && `--text-${options['text-scale']}`,
  options['long-names'] && '--long-names',
]
  .filter(Boolean)
  .join('');

/**
 * A scenario is `{ name, persona, path, controlValues?, arrange?, act?, expectedText? }`, on a fresh demo gym at 09:41 on
 * Monday 2027-01-11. `arrange(gym, page)` runs before the page loads and may return the path; `act(page, gym)` runs after.
 */
async function captureScenario(
  preview,
  { name, persona, path: appPath = '/', controlValues, arrange, act, expectedText },
) {
  const gym = await preview.openGym();
  const viewport = { width: Number(options.width), height: 844 };
  const page = await gym.createPage(persona, {
    controlValues,
    viewport,
    deviceScaleFactor: Number(options.scale),
    fontScale: Number(options['text-scale']),
  });
  const pageErrors = [];
  page.on('pageerror', (error) => pageErrors.push(error.stack));

  try {
    const arrangedPath = await arrange?.(gym, page);
    await page.goto(typeof arrangedPath === 'string' ? arrangedPath : appPath);
    await page.getByRole('button').first().waitFor();
    await act?.(page, gym);
    if (expectedText) {
      await page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    }
    if (options['long-names']) {
      await lengthenNames(gym.database, page);
    }
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_SETTLE_MS);
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}${variantSuffix}--${colorScheme}.png`) });
    }
    if (pageErrors.length > 0) {
      throw new Error('The page threw an error');
    }
    console.log(`ok      ${name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`failed  ${name}: ${[error.message, ...pageErrors].join('\n')}`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `failed--${name}.png`) });
  } finally {
    await gym.close();
  }
}

const scenarios = [];
for (const fileName of await readdir(SCENARIO_DIRECTORY)) {
  scenarios.push(...(await import(path.join(SCENARIO_DIRECTORY, fileName))).scenarios);
}
const pendingScenarios = scenarios.filter(
  ({ name }) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const preview = await startPreview().catch(exitOnConfigurationError);
await Promise.all(
  Array.from({ length: Number(options.jobs) }, async () => {
    while (pendingScenarios.length > 0) {
      await captureScenario(preview, pendingScenarios.shift());
    }
  }),
).finally(preview.stop);
