const AppTestEnvironment = require('../support/environment.cjs');

// A test file sees only a copy of process.env, where TZ has no effect on Date.
module.exports = class BerlinEnvironment extends AppTestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    process.env.TZ = 'Europe/Berlin';
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
