import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { launchPreview } from '../../dev/browser/launchPreview';
import { PhoneDriver, PREVIEW_TODAY } from '../../dev/browser/PhoneDriver';
import { createAsset, createBuy, createPrice } from '../support/records';

const BACKUP = JSON.stringify({
  schemaVersion: 1,
  assets: [createAsset()],
  trades: [createBuy('2026-09-05', 2, 100)],
  prices: [createPrice(PREVIEW_TODAY, 150)],
});

let preview;
let phone;

before(async () => {
  preview = await launchPreview();
});

after(() => preview.close());

beforeEach(async () => {
  phone = await PhoneDriver.open(preview);
});

afterEach(async () => {
  await phone.page.close();
  assert.deepEqual(phone.errors, []);
});

function readFigure(label) {
  return phone.page.getByLabel(new RegExp(`^${label}, `)).getAttribute('aria-label');
}

test('a first buy is still there after a reload', async () => {
  await phone.tap('Start');
  await phone.tap('Add your first asset');
  await phone.fill('Name', 'Bitcoin');
  await phone.tap('Save asset');
  await phone.waitForText('No trades yet');
  await phone.tap('Log trade');
  await phone.fill('Quantity', '0.5');
  await phone.fill('Unit price', '40,000');
  await phone.fill('Fee', '10');
  await phone.tap('Save trade');
  await phone.waitForText('Trade saved');

  await phone.page.reload();

  assert.equal(await readFigure('Total invested'), 'Total invested, $20,010.00');
});

test('swiping a row reveals Delete without opening the asset', async () => {
  await phone.startWithBackup(BACKUP);
  await phone.tap('Assets', 'tab');

  await phone.dragSideways(phone.findControl('Bitcoin'), -120);
  await phone.page.mouse.up();
  await phone.tap('Delete');

  assert.match(await phone.page.getByRole('dialog').innerText(), /^Delete Bitcoin\?/);
});

test('dragging to the start of the chart reads its first day', async () => {
  await phone.startWithBackup(BACKUP);
  const chart = phone.page.getByRole('img', { name: 'Value chart' });

  await phone.dragSideways(chart, -230);
  await phone.waitForText('Sat, Sep 5, 2026');

  assert.match(await chart.innerText(), /Value\s+\$200\.00/);
});

test('the focused field stays above Save when the keyboard shrinks the page', async () => {
  await phone.startWithBackup(BACKUP);
  await phone.tap('Log trade');
  const note = phone.page.getByRole('textbox', { name: 'Note' });
  await note.focus();

  await phone.page.setViewportSize({ width: 390, height: 480 });
  await phone.page.waitForFunction(
    () => document.activeElement.getBoundingClientRect().bottom < 380,
  );

  const [noteBox, saveBox] = [
    await note.boundingBox(),
    await phone.findControl('Save trade').boundingBox(),
  ];
  assert.ok(noteBox.y + noteBox.height <= saveBox.y);
});

test('an exported backup restores on a fresh install', async () => {
  await phone.startWithBackup(BACKUP);
  await phone.tap('Settings', 'tab');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export backup');
  const exportedText = await readFile(await (await download).path(), 'utf8');
  await phone.page.close();

  phone = await PhoneDriver.open(preview);
  await phone.startWithBackup(exportedText);

  assert.equal(await readFigure('Unrealized'), 'Unrealized, +$100.00');
});

test('the development panel loads the sample portfolio', async () => {
  await phone.page.setViewportSize({ width: 1200, height: 900 });

  await phone.tap('Load sample portfolio');

  assert.match(await readFigure('DCA days'), /^DCA days, 2,\d{3}$/);
});
