const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => /testing.(journeys|integration|model)/.test(path);

// With no earlier timings Jest starts the longest files first, and the slow ones
// here are short.
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isSlow(b) - isSlow(a));
  }
};
