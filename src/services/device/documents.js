import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File } from 'expo-file-system';
import { printAsync } from 'expo-print';

// In points. Only iOS reads these margins; Android takes the page's own.
const A4 = { width: 595, height: 842, margins: { top: 34, right: 34, bottom: 34, left: 34 } };
// Android's folder picker, iOS's, and iOS's print dialog each report backing out as an error.
const BACKED_OUT = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED', 'ERR_PRINT_INCOMPLETE'];

function unlessBackedOut(error) {
  if (!BACKED_OUT.includes(error.code)) throw error;
}

/** The user's own files, through the system's dialogs. */
export const documents = {
  /** Gives `{ name, bytes }`, or null if the user backs out. `checkSize` may refuse it unread. */
  async pick(checkSize) {
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
    if (!assets) return null;
    // The picker copies the file into the cache, where it would outlast a sign-out.
    const copy = new File(assets[0].uri);
    try {
      checkSize(copy.size);
      return { name: assets[0].name, bytes: await copy.bytes() };
    } finally {
      copy.delete();
    }
  },

  /** Asks for a folder and writes the file there. Gives false if the user backs out. */
  async save({ name, mimeType, bytes }) {
    const folder = await Directory.pickDirectoryAsync().catch(unlessBackedOut);
    folder?.createFile(name, mimeType).write(bytes);
    return Boolean(folder);
  },

  print: (html) => printAsync({ html, ...A4 }).catch(unlessBackedOut),
};
