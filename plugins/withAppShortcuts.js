const addAppSourceFile = require('./addAppSourceFile');

/** Adds Siri's "Open <controller> in Faderloom". Xcode does not find App Intents inside a pod. */
module.exports = function withAppShortcuts(config) {
  return addAppSourceFile(config, 'ControllerIntents.swift');
};
