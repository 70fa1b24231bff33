const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

const machineZone = process.env.TZ;

function setTimeZone(zone) {
  if (zone === undefined) delete process.env.TZ;
  else process.env.TZ = zone;
}

/** Tests see only a copy of `process.env`, so the time zone has to be changed from out here. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = setTimeZone;
  }

  handleTestEvent({ name }) {
    if (name === 'test_done' || name === 'teardown') setTimeZone(machineZone);
  }
};
