const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => /testing.(journeys|integration|model)/.test(path);
const projectOf = ({ context }) => context.config.displayName.name;

// One slow file of each platform starts first, beside the logic tests. It compiles
// React Native, which on a first run every worker would otherwise do at once.
module.exports = class extends Sequencer {
  sort(tests) {
    const slowFirst = super.sort(tests).sort((a, b) => isSlow(b) - isSlow(a));
    const of = (name) => slowFirst.filter((test) => projectOf(test) === name);
    return [
      ...new Set([
        ...of('ios').slice(0, 1),
        ...of('android').slice(0, 1),
        ...of('logic'),
        ...slowFirst,
      ]),
    ];
  }
};
