const path = require('node:path');

// Replaces a module of test/helpers/ with the exports that environment.cjs has loaded.
module.exports = {
  process: (sourceText, sourcePath) => ({
    code: `module.exports = helpersByFileName['${path.basename(sourcePath)}'];`,
  }),
};
