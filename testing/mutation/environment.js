const Environment = require('../environment');

let killed;

// Under Stryker, Jest does not bail. This skips the tests after a first failure.
module.exports = class extends Environment {
  handleTestEvent({ name, test }) {
    const mutant = this.global.__stryker__?.activeMutant;
    if (name === 'test_fn_failure') killed = mutant;
    if (name === 'test_start' && mutant && mutant === killed)
      test.mode = 'skip';
  }
};
