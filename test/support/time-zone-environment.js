const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file the global `setTimeZone(name)`. A test's own `process.env` is a copy, so
 * assigning `TZ` there would not change how `Date` behaves.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
    async setup() {
        await super.setup();
        this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
        this.global.setTimeZone = (name) => {
            process.env.TZ = name;
        };
    }

    async teardown() {
        process.env.TZ = this.originalTimeZone;
        await super.teardown();
    }
};
