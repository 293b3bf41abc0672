import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_SIZE_POINTS = { width: 595, height: 842 };

async function saveJson(baseName, text) {
  const file = new File(Paths.cache, `${baseName}.json`);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json' });
}

async function savePdf(baseName, html) {
  const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS, textZoom: 100 });
  // expo-print gives its file a random name.
  const file = new File(Paths.cache, `${baseName}.pdf`);
  await new File(uri).move(file, { overwrite: true });
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

/** Resolves to null when the user cancels. Every type is offered, because Android providers mislabel JSON. */
async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { byteCount: file.size, readText: () => file.text() };
}

/** Saving opens the share sheet. The file stays in the cache, because the receiving app may read it later. */
export function createDocuments() {
  return { saveJson, savePdf, pickFile };
}
