const { TestEnvironment } = require('jest-environment-node');

function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts every test file in UTC, whatever the machine's time zone is. A test sees only a copy of
 * `process.env`, so it changes the zone through the `setProcessTimeZone` global.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone('UTC');
    this.global.setProcessTimeZone = setProcessTimeZone;
  }
};
