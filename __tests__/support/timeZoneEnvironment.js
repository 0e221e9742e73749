const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests a global `setTimeZone`. A test sees only a copy of `process.env`, so assigning `TZ`
 * there does not reach `Date`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
