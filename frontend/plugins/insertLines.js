const { CodeGenerator } = require('expo/config-plugins');

/** Inserts `lines` above the first line that matches `anchor`, replacing an earlier insertion. Throws without a match. */
function insertLines(source, { tag, anchor, lines }) {
  return CodeGenerator.mergeContents({
    src: source,
    newSrc: lines.join('\n'),
    tag,
    anchor,
    offset: 0,
    comment: '//',
  }).contents;
}

module.exports = { insertLines };
