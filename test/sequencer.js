const { default: Sequencer } = require('@jest/test-sequencer');
const { partition } = require('es-toolkit');

/**
 * With a cold cache, the first screen test compiles all of React Native. One worker does that for
 * everyone, while the others run the backend's files.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    const [screens, others] = partition(super.sort(tests), test => test.path.endsWith('.tsx'));

    return [...screens.slice(0, 1), ...others, ...screens.slice(1)];
  }
};
