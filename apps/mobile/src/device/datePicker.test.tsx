import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { nativeDatePicker } from "./datePicker";

jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");

const onChange = jest.fn();
const onDismiss = jest.fn();

async function renderCalendar() {
  await render(
    <nativeDatePicker.Calendar
      label="Data"
      language="pt-BR"
      value="2026-08-15"
      maximumDate="2027-01-08"
      onChange={onChange}
      onDismiss={onDismiss}
    />,
  );
  return screen.getByLabelText("Data");
}

test("opens on the same day in the device's time zone", async () => {
  expect((await renderCalendar()).props.value).toEqual(new Date(2026, 7, 15));
});

test("returns the chosen day in the device's time zone", async () => {
  await fireEvent(await renderCalendar(), "valueChange", {}, new Date(2026, 11, 31, 23, 59));

  expect(onChange).toHaveBeenCalledWith("2026-12-31");
});

test("a choice closes only Android's dialog", async () => {
  await fireEvent(await renderCalendar(), "valueChange", {}, new Date());

  expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
});
