import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { nativeDatePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_ANDROID = Platform.OS === "android";
const onChange = jest.fn();
const onDismiss = jest.fn();

function buildCalendar() {
  return (
    <nativeDatePicker.Calendar
      label="Data"
      language="pt-BR"
      value="2026-08-15"
      maximumDate="2027-01-08"
      onChange={(date) => onChange(date)}
      onDismiss={onDismiss}
    />
  );
}

/** Returns the options that the system's picker received. */
async function renderCalendar() {
  await render(buildCalendar());
  return IS_ANDROID ? DateTimePickerAndroid.open.mock.lastCall[0] : screen.getByLabelText("Data").props;
}

test("opens on the same day in the device's time zone", async () => {
  expect((await renderCalendar()).value).toEqual(new Date(2026, 7, 15));
});

test("returns the chosen day in the device's time zone", async () => {
  const options = await renderCalendar();

  options.onValueChange({}, new Date(2026, 11, 31, 23, 59));

  expect(onChange).toHaveBeenCalledWith("2026-12-31");
});

test("a choice closes only Android's dialog", async () => {
  const options = await renderCalendar();

  options.onValueChange({}, new Date());

  expect(onDismiss).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test("another render does not open Android's dialog again", async () => {
  await renderCalendar();

  await screen.rerender(buildCalendar());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});
