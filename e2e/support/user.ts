import { expect, type Page } from '@playwright/test';
import { zipHome } from '../../tests/support/sample-home';

/** Finds controls by role and spoken name, and counts its taps. */
export class User {
  taps = 0;

  constructor(readonly page: Page) {}

  control(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }
  button = (name) => this.control('button', name);
  field = (name) => this.control('textbox', name);
  /** Screens beneath the one in front stay in the page. */
  private inFront = (locator) => locator.and(this.page.locator(':not([inert] *)'));
  text = (text) => this.inFront(this.page.getByText(text, { exact: typeof text === 'string' }));
  byId = (id) => this.inFront(this.page.getByTestId(id));
  row = (name) => this.byId('journal-row').filter({ hasText: name });

  async tap(name, role = 'button') {
    this.taps += 1;
    await this.control(role, name).click();
  }
  choose = (name) => this.tap(name, 'radio');
  tick = (name) => this.tap(name, 'checkbox');
  tab = (name) => this.tap(name, 'tab');

  /** Taps a button in the open dialog or sheet. */
  async answer(name) {
    this.taps += 1;
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async open(path = '/') {
    await this.page.goto(path);
    await this.page.getByRole('heading', { level: 1 }).waitFor();
  }

  async giveFile(control, name, buffer, mimeType) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(control);
    await (await chooser).setFiles(buffer ? { name, mimeType, buffer: Buffer.from(buffer) } : name);
  }

  async attachPhoto(bytes, type = 'jpeg') {
    await this.giveFile('Choose photo', `photo.${type}`, bytes, `image/${type}`);
  }

  async addSpace(name) {
    await this.tap('Add space');
    await this.field('Space name').fill(name);
    await this.tap('Add');
    await expect(this.field('Space name')).toBeHidden();
  }

  async log(name, outcome, { space, value, photo } = {}) {
    await this.tap('Log item');
    await this.field('Item name').fill(name);
    await this.choose(outcome);
    if (space) await this.addSpace(space);
    if (value) await this.field('Estimated value').fill(value);
    if (photo) await this.attachPhoto(photo);
    await this.save();
  }

  async save() {
    await this.tap('Save');
    await expect(this.field('Item name')).toBeHidden();
  }

  offerExport = (bytes) =>
    this.giveFile('Restore from export', 'export.zip', bytes, 'application/zip');

  async confirmRestore(timeout = 15_000) {
    await this.button('Restore').click({ timeout });
    await this.text(/^Restored/).waitFor({ timeout });
  }

  /** Fills the app through Restore, then opens it afresh at `path`. */
  async moveIn(home, path = '/', photos = {}) {
    await this.open('/settings');
    await this.offerExport(zipHome(home, photos));
    await this.confirmRestore();
    await this.open(path);
  }

  async download(start) {
    const downloading = this.page.waitForEvent('download');
    await start();
    return downloading;
  }

  /** The bytes of each photo in the browser's storage. */
  async storedPhotos() {
    const photos = await this.page.evaluate(async () => {
      const done = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opening = indexedDB.open('declutter-photos');
      opening.onupgradeneeded = () => opening.result.createObjectStore('photos');
      const blobs = await done(
        (await done(opening)).transaction('photos').objectStore('photos').getAll(),
      );
      return Promise.all(blobs.map(async (blob) => [...new Uint8Array(await blob.arrayBuffer())]));
    });
    return photos.map((bytes) => Buffer.from(bytes));
  }
}
