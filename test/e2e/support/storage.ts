import type { Page } from '@playwright/test';
import type { Plan } from '../../../src/domain/plan/planSchema';
import { createSeededRepository } from '../../support/storageFakes';

/** Returns a database file that holds `plans` and is past the notice, after `editSql` has run. */
export async function createDatabaseFile(plans: Plan[], editSql = ''): Promise<Buffer> {
  const { repository, database } = await createSeededRepository(plans);
  await repository.writeSettings({ onboarded: true });
  return Buffer.from(database.connection.run(editSql).export());
}

/** Stores `file` as the browser's database, then opens the app. `page` must have a `baseURL`. */
export async function openAppWithDatabase(page: Page, file: Buffer, options = {}): Promise<void> {
  await page.route('/seed', route => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.route('/seed.db', route => route.fulfill({ body: file }));
  await page.goto('/seed');
  await page.evaluate(async () => {
    const bytes = new Uint8Array(await (await fetch('/seed.db')).arrayBuffer());
    localStorage.clear();
    const request = indexedDB.open('chiaro');
    request.onupgradeneeded = () => request.result.createObjectStore('snapshots');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('snapshots', 'readwrite');
    transaction.objectStore('snapshots').put({ revision: 0, bytes }, 'chiaro.db');
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });
  await page.goto(`/?${new URLSearchParams({ frame: 'window', ...options })}`);
}

/** Returns the bytes of the stored snapshot and journal as text. */
export function readBrowserStorage(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const readResult = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise(resolve => (request.onsuccess = () => resolve(request.result)));
    const connection = await readResult(indexedDB.open('chiaro'));
    const snapshots = await readResult(
      connection.transaction('snapshots').objectStore('snapshots').getAll(),
    );
    return (
      JSON.stringify(localStorage) + snapshots.map(({ bytes }) => new TextDecoder().decode(bytes))
    );
  });
}
