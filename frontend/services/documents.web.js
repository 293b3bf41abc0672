import { getDocumentAsync } from 'expo-document-picker';

// A browser may read a download's URL after the click, once the user has confirmed it.
const DOWNLOAD_URL_LIFETIME_MS = 60_000;
const PRINT_FRAME_ID = 'print-frame';

async function saveJson(baseName, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: `${baseName}.json` }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_URL_LIFETIME_MS);
}

/** expo-print ignores `html` in a browser and prints the app, so a hidden frame opens the print dialog. */
async function savePdf(baseName, html) {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: PRINT_FRAME_ID,
    title: baseName,
    srcdoc: html,
    style: 'position: fixed; top: 0; visibility: hidden',
  });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

async function pickFile() {
  // By default the picker reads the whole file, whatever its size.
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const [{ file }] = assets;
  return { byteCount: file.size, readText: () => file.text() };
}

export function createDocuments() {
  return { saveJson, savePdf, pickFile };
}
