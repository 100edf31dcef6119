import { centreOf } from '../../src/domain/fields/geometry.js';
import { button, openSignedIn, openTab, recordsOf } from './browser.js';

export const noteCards = (page) => page.getByTestId('note-card');
export const textbox = (page, name) => page.getByRole('textbox', { name, exact: true });

export const coordinates = (page) => page.getByTestId('note-coordinates');
export async function openFarm(page, fieldCount) {
  await openSignedIn(page, { farm: { fieldCount, seasonCount: 1 } });
  return recordsOf(page, 'fields');
}

export async function saveNote(page) {
  await button(page, 'Save').click();
  await textbox(page, 'Title').waitFor({ state: 'hidden' });
}

export async function startNote(page, title) {
  await openTab(page, 'Notes');
  await button(page, 'Add a note').click();
  await textbox(page, 'Title').fill(title);
}

/** The values of a note in the middle of a field. */
export function noteIn(field, values) {
  const [lon, lat] = centreOf(field);
  return { fieldId: field.id, lat, lon, ...values };
}

/** Stores notes without the editor, each an hour older than the one before. */
export const addNotes = (page, notes) =>
  page.evaluate((all) => {
    const { services, session } = window.fieldturn;
    return session.getState().workspace.records.transact((tx) =>
      all.forEach((note, i) =>
        tx.save('notes', {
          id: services.newId(),
          fieldId: null,
          body: '',
          status: 'open',
          createdAt: new Date(Date.now() - i * 3600000).toISOString(),
          ...note,
        }),
      ),
    );
  }, notes);

/** A picture drawn in the page, as a file for `choosePhotos`. */
export async function drawPhoto(page, width, height, mimeType = 'image/jpeg') {
  const url = await page.evaluate(
    ({ type, ...size }) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      for (let row = 0; row < 12; row++) {
        pen.fillStyle = row % 2 ? 'olivedrab' : 'saddlebrown';
        pen.fillRect((size.width * row) / 12, 0, size.width, size.height);
      }
      return canvas.toDataURL(type);
    },
    { width, height, type: mimeType },
  );
  return {
    name: mimeType.replace('/', '.'),
    mimeType,
    buffer: Buffer.from(url.split(',')[1], 'base64'),
  };
}

/** Taps the editor's button named `source` and answers the picker with `files`. */
export async function choosePhotos(page, source, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, source).click(),
  ]);
  await chooser.setFiles(files);
}

/** The type and size of each upload, or null for a key that holds nothing. */
export const uploadsOf = (page, photos) =>
  page.evaluate(
    (keys) =>
      Promise.all(
        keys.map(async (key) => {
          const uri = await window.fieldturn.services.mediaStore.get(key);
          if (!uri) return null;
          const blob = await (await fetch(uri)).blob();
          const { width, height } = await createImageBitmap(blob);
          const isJpeg = new DataView(await blob.arrayBuffer()).getUint16(0) === 0xffd8;
          return `${isJpeg ? 'JPEG' : 'other'} ${width}x${height}`;
        }),
      ),
    photos.map((photo) => photo.remoteKey),
  );
