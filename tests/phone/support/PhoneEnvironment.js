const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const tsx = require('tsx/cjs/api');

/** Starts the real server, and loads the world around the phone outside the sandbox, where Node's own globals still apply. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const outside = await tsx.require('./outside.ts', __filename).startOutside();
    this.stopOutside = outside.stop;
    this.global.outside = outside;
    this.global.process.env.EXPO_PUBLIC_SERVER_URL = outside.server.url;

    // A phone ends an app's timers with the app.
    this.timers = [];
    for (const name of ['setTimeout', 'setInterval']) {
      const start = this.global[name];
      this.global[name] = (...args) => this.timers[this.timers.push(start(...args)) - 1];
    }
    this.global.endTimers = () => this.timers.splice(0).forEach(clearTimeout);
  }

  async teardown() {
    this.global.endTimers?.();
    await this.stopOutside?.();
    await super.teardown();
  }
};
