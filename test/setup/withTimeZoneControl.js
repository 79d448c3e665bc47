const DEFAULT_TIME_ZONE = 'UTC';

/**
 * Extends a Jest environment with a `setProcessTimeZone` global, and resets the zone before each
 * test. Tests see a copy of `process.env`, so only the environment can change the zone of `Date`.
 */
module.exports = function withTimeZoneControl(BaseEnvironment) {
  return class extends BaseEnvironment {
    async setup() {
      await super.setup();
      process.env.TZ = DEFAULT_TIME_ZONE;
      this.global.setProcessTimeZone = (timeZone) => {
        process.env.TZ = timeZone;
      };
    }

    handleTestEvent(event) {
      if (event.name === 'test_start') {
        process.env.TZ = DEFAULT_TIME_ZONE;
      }
    }
  };
};
