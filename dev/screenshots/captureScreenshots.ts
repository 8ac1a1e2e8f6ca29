import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { launchPreview } from '../browser/launchPreview';
import { PhoneDriver } from '../browser/PhoneDriver';
import { DATA_SCENARIOS } from './dataScenarios';
import { PORTFOLIO_SCENARIOS } from './portfolioScenarios';

const SETTLE_MS = 350;
const HEIGHTS_BY_WIDTH: Record<string, number> = { 320: 690, 390: 844, 430: 932 };

/** Usage: npm run screenshots -- [--width 320|390|430] [--locale ja-JP] [scenarioName ...] */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: '390' },
      locale: { type: 'string', default: 'en-US' },
    },
  });
  const { width, locale } = values;
  const outputDirectory = join('build/screenshots', `${locale}-${width}`);
  const scenarios = Object.entries({ ...PORTFOLIO_SCENARIOS, ...DATA_SCENARIOS }).filter(
    ([name]) => positionals.length === 0 || positionals.includes(name),
  );
  if (positionals.length === 0) await rm(outputDirectory, { recursive: true, force: true });
  const preview = await launchPreview();
  for (const [scenarioName, runScenario] of scenarios) {
    const phone = await PhoneDriver.open(preview, {
      width: Number(width),
      height: HEIGHTS_BY_WIDTH[width],
      locale,
      pixelRatio: 2,
    });
    let imageCount = 0;
    async function captureImage(name: string): Promise<void> {
      await phone.page.waitForTimeout(SETTLE_MS);
      const fileName = `${scenarioName}-${String(++imageCount).padStart(2, '0')}-${name}.png`;
      await phone.page.screenshot({ path: join(outputDirectory, fileName) });
    }
    await runScenario(phone, captureImage).catch((error: Error) => {
      phone.errors.push(error.message);
      return captureImage('failure');
    });
    console.log(`${scenarioName}: ${imageCount} images in ${outputDirectory}`, ...phone.errors);
    if (phone.errors.length > 0) process.exitCode = 1;
    await phone.page.close();
  }
  await preview.close();
}

void captureScreenshots();
