import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import { Language, Parser } from 'web-tree-sitter';
import { FRONTEND_DIRECTORY } from '../../scripts/expoCli.js';

const LANGUAGES = [
  { name: 'swift', extension: '.swift', invalidSource: 'func getValue( {' },
  { name: 'kotlin', extension: '.kt', invalidSource: 'fun getValue( {' },
];
const GENERATED_PATH = /^(android|ios|node_modules)[\\/]/;

// V8's optimising compiler needs gigabytes of memory for the Swift grammar.
setFlagsFromString('--liftoff-only');
setFlagsFromString('--no-wasm-tier-up');
setFlagsFromString('--no-wasm-dynamic-tiering');
await Parser.init();

/** Returns the 1-based line numbers of the syntax errors under `node`. */
function findErrorLines(node) {
  if (node.isError || node.isMissing) return [node.startPosition.row + 1];
  return node.hasError ? node.children.flatMap(findErrorLines) : [];
}

const filePaths = (await readdir(FRONTEND_DIRECTORY, { recursive: true })).filter(
  (filePath) => !GENERATED_PATH.test(filePath),
);

for (const { name, extension, invalidSource } of LANGUAGES) {
  test(`every ${name} source file parses`, async () => {
    const grammarPath = createRequire(import.meta.url).resolve(
      `tree-sitter-wasms/out/tree-sitter-${name}.wasm`,
    );
    const parser = new Parser().setLanguage(await Language.load(grammarPath));
    assert.notDeepEqual(findErrorLines(parser.parse(invalidSource).rootNode), []);

    const sourcePaths = filePaths.filter((filePath) => filePath.endsWith(extension));
    assert.notEqual(sourcePaths.length, 0);
    for (const sourcePath of sourcePaths) {
      const source = await readFile(path.join(FRONTEND_DIRECTORY, sourcePath), 'utf8');
      const errorLines = findErrorLines(parser.parse(source).rootNode);
      assert.deepEqual(errorLines, [], `${sourcePath} has syntax errors on lines ${errorLines.join(', ')}`);
    }
  });
}
