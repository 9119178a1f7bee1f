import "@shopify/flash-list/jestSetup";

jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
// Testing Library would count a hidden icon's glyph as part of its control's name.
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");

// Noon of 2027-01-08 in Brasília, the date of the fixtures.
beforeEach(() => jest.useFakeTimers({ now: Date.parse("2027-01-08T15:00:00Z") }));
