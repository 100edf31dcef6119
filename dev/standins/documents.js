import { getDocumentAsync } from 'expo-document-picker';

const PRINT_FRAME = 'print-frame';
const element = (tag, properties) => Object.assign(document.createElement(tag), properties);

/** The browser's file chooser, its downloads and its print dialog. */
export const documents = {
  async pick(checkSize) {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets) return null;
    const [{ name, size, file }] = assets;
    checkSize(size);
    return { name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },

  async save({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    element('a', { href, download: name }).click();
    return true;
  },

  async print(html) {
    document.getElementById(PRINT_FRAME)?.remove();
    const frame = element('iframe', { id: PRINT_FRAME, hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow.print();
    document.body.append(frame);
  },
};
