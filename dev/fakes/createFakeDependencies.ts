import type { KeyValueStore } from '../../src/platform/KeyValueStore';
import type { Dependencies } from '../../src/services/Dependencies';
import type { Repository } from '../../src/storage/Repository';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeFiles } from './FakeFiles';
import { FakeNetwork } from './FakeNetwork';
import { FakePriceFeed } from './FakePriceFeed';
import { FakeSyncStore } from './FakeSyncStore';

function createMemoryStore(): KeyValueStore {
  const items = new Map<string, string>();
  return {
    getItem: key => Promise.resolve(items.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void items.set(key, value)),
  };
}

/** Ids ascend, so trades created at one instant keep their order of entry. */
export function createIdGenerator(prefix: string): () => string {
  let idCount = 0;
  return () => `${prefix}-${String(++idCount).padStart(6, '0')}`;
}

/** Returns a stand-in for every dependency, typed so that its outcomes can be switched. */
export function createFakeDependencies(repository: Repository, time: string) {
  const clock = new FakeClock(time);
  return {
    openRepository: () => Promise.resolve(repository),
    generateId: createIdGenerator('id'),
    billing: new FakeBilling(),
    clock,
    crashReporter: { recordError: (): void => undefined },
    device: {
      appVersion: '1.0.0',
      getLanguageTags: () => ['en-US'],
      getDecimalSeparator: (): string => '.',
    },
    files: new FakeFiles(),
    keyValueStore: createMemoryStore(),
    network: new FakeNetwork(),
    priceFeed: new FakePriceFeed(clock),
    syncStore: new FakeSyncStore(),
  } satisfies Dependencies;
}
