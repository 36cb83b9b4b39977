/** A Jest transformer under which an imported asset file evaluates to its absolute path. */
module.exports = {
  process(_sourceText, sourcePath) {
    return { code: `module.exports = ${JSON.stringify(sourcePath)};` };
  },
};
