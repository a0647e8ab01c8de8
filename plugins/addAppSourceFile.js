const { readFileSync } = require('node:fs');
const path = require('node:path');

const { IOSConfig } = require('expo/config-plugins');

/** Compiles `plugins/ios/<fileName>` in the app target. */
module.exports = function addAppSourceFile(config, fileName) {
  return IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: fileName,
    contents: readFileSync(path.join(__dirname, 'ios', fileName), 'utf8'),
    overwrite: true,
  });
};
