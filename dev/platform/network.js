import { createObservable } from './observable';

/** Like NetInfo, it reports the current state to a new subscriber. */
export function createFakeNetwork(isConnected = true) {
  const connection = createObservable(isConnected);

  return {
    subscribe(listener) {
      listener(connection.getValue());

      return connection.subscribe(listener);
    },
    getIsConnected: connection.getValue,
    setIsConnected: connection.setValue
  };
}
