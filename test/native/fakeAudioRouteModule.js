import { EventEmitter } from 'node:events';

/** A fake of the `AudioRoute` TurboModule. Like the real one, it emits only between start and stopObserving. */
export function createFakeAudioRouteModule() {
  const emitter = new EventEmitter();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);

    return { remove: () => emitter.off(eventName, listener) };
  }

  return {
    route: { outputType: 'wired', isMono: false, outputLatencyMs: 0 },
    isObserving: false,

    async getRoute() {
      return this.route;
    },
    startObserving() {
      this.isObserving = true;
    },
    stopObserving() {
      this.isObserving = false;
    },
    onRouteChange: (listener) => addListener('routeChange', listener),
    onPhoneCall: (listener) => addListener('phoneCall', listener),

    emitEvent(eventName, event) {
      if (this.isObserving) {
        emitter.emit(eventName, event);
      }
    },
    changeRoute(changes) {
      this.route = { ...this.route, ...changes };
      this.emitEvent('routeChange', this.route);
    },
  };
}
