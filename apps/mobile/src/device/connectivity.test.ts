import NetInfo from "@react-native-community/netinfo";

import { createNativeConnectivity } from "./connectivity";

jest.mock("@react-native-community/netinfo", () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const BASE_URL = "https://api.example.com";

test("replaces the default probe address before any subscription", () => {
  createNativeConnectivity(BASE_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith({
    reachabilityUrl: `${BASE_URL}/health`,
    useNativeReachability: false,
  });
});

test.each([
  [null, null, true],
  [true, null, true],
  [true, true, true],
  [true, false, false],
  [false, null, false],
])("isConnected=%s and isInternetReachable=%s is isOnline=%s", (isConnected, isInternetReachable, expectedIsOnline) => {
  const listener = jest.fn();
  createNativeConnectivity(BASE_URL).subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  emitState({ isConnected, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expectedIsOnline);
});
