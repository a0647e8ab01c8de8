const resolveWithWorklets = require('react-native-worklets/jest/resolver');

/** These packages export only ES modules, which Babel then compiles for Jest. */
const ES_MODULE_PACKAGES = ['osc-min'];

module.exports = (request, options) =>
  resolveWithWorklets(
    request,
    ES_MODULE_PACKAGES.includes(request) ? { ...options, conditions: ['import'] } : options
  );
