import NetInfo from '@react-native-community/netinfo';

import { describeOnBoth } from '../../test/native/operatingSystems';
import { createNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

describeOnBoth('network', () => {
  it('disables the third-party reachability request', () => {
    createNetwork();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it.each([true, false, null])('reports isConnected %s whatever isInternetReachable is', isConnected => {
    NetInfo.addEventListener.mockImplementation(emit => emit({ isConnected, isInternetReachable: false }));
    const listener = jest.fn();

    createNetwork().subscribe(listener);

    expect(listener).toHaveBeenCalledWith(isConnected);
  });

  it('returns the function that removes the listener', () => {
    const unsubscribe = jest.fn();
    NetInfo.addEventListener.mockReturnValue(unsubscribe);

    expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
  });
});
