import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createDocuments } from '../../frontend/services/documents';

// expo-file-system runs on its own in-memory mock. These three packages ship none.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const documents = createDocuments();

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return { uri: file.uri };
}

async function readSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  const file = new File(uri);
  return [file.name, mimeType, await file.text()];
}

test('a second export on the same day shares the new content under the same name', async () => {
  await documents.saveJson('export', '{"first":true}');
  await documents.saveJson('export', '{}');
  expect(await readSharedFile()).toEqual(['export.json', 'application/json', '{}']);
});

test('a PDF is shared under its own name and replaces the previous one', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => writeCacheFile('random.pdf', html));
  await documents.savePdf('report', 'first');
  await documents.savePdf('report', 'second');
  expect(await readSharedFile()).toEqual(['report.pdf', 'application/pdf', 'second']);
});

test('a picked file has its size in bytes even when the picker reports none, and cancelling gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [writeCacheFile('picked', 'crème')] });
  const { byteCount, readText } = await documents.pickFile();
  expect([byteCount, await readText()]).toEqual([6, 'crème']);
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await documents.pickFile()).toBeNull();
});
