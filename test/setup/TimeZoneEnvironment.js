const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = process.env.TZ;

/**
 * Adds the global setTimeZone(timeZone), which holds until the end of the test.
 * A test cannot assign TZ itself, because Jest gives it a copy of process.env.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = DEFAULT_TIME_ZONE;
    }
  }
};
