const { readdirSync } = require('node:fs');
const path = require('node:path');

/** Returns the paths of the Swift files in sourceDirectory, relative to the generated ios directory. */
function listSwiftFiles(projectRoot, sourceDirectory) {
  return readdirSync(path.join(projectRoot, sourceDirectory))
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => `../${sourceDirectory}/${fileName}`);
}

module.exports = { listSwiftFiles };
