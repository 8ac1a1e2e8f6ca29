import { openServiceContext } from '../../src/services/openServiceContext';
import { acceptDisclaimer } from '../../src/services/preferences';
import { getToday } from '../../src/services/ServiceContext';
import { generateBackup } from '../sample/generateBackup';
import { restoreBackupText } from '../sample/restoreBackupText';
import { deleteBrowserDatabase } from './browserDatabase';
import { applySwitches, previewDependencies } from './previewDependencies';
import { readSwitch, SWITCH_OPTIONS, writeSwitch, type SwitchName } from './switches';

const SAMPLE_SEED = 1;

async function loadPortfolio(profile: Parameters<typeof generateBackup>[0]): Promise<void> {
  const context = await openServiceContext(previewDependencies);
  await restoreBackupText(context, generateBackup(profile, SAMPLE_SEED, getToday(context)));
  await acceptDisclaimer(context);
  location.reload();
}

async function reinstallApp(): Promise<void> {
  localStorage.clear();
  await deleteBrowserDatabase();
  location.reload();
}

function changeSwitch(name: SwitchName, value: string): void {
  writeSwitch(name, value);
  applySwitches();
  // These take effect at launch.
  if (
    name === 'subscription' ||
    (name === 'database' && value !== 'working' && value !== 'writesFail')
  )
    location.reload();
}

export default function Panel() {
  return (
    <>
      <strong>Development panel</strong>
      <button onClick={() => void loadPortfolio('sample')}>Load sample portfolio</button>
      <button onClick={() => void loadPortfolio('heavy')}>Load 10,000 trades</button>
      <button onClick={() => void reinstallApp()}>Reset to a fresh install</button>
      {(Object.keys(SWITCH_OPTIONS) as SwitchName[]).map(name => (
        <label key={name}>
          {name}
          <select
            name={name}
            defaultValue={readSwitch(name)}
            onChange={event => changeSwitch(name, event.target.value)}
          >
            {SWITCH_OPTIONS[name].map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
