import { screen, waitFor, within } from "@testing-library/react-native";

import { addFirearm } from "../support/phone";
import { openApp } from "../support/renderApp";
import { chooseOption, press, typeText } from "../support/user";

async function addPermitExpiringInTenDays() {
  const platform = await openApp(addFirearm);
  await press(/Taurus G3/);
  await press("Add document");
  await chooseOption("Kind", "Transit permit");
  await typeText("Expiry date", "20/01/2027");
  await press("Save");
  await screen.findByText("10 days left");
  return platform;
}

test("a document that expires in 10 days shows as expiring, and so does its firearm", async () => {
  await addPermitExpiringInTenDays();
  expect(
    screen.getByRole("button", { name: /Transit permit/ }),
  ).toHaveTextContent(/Expiring/);

  await press("Back");

  expect(
    await screen.findByRole("button", { name: /ACB482913/ }),
  ).toHaveTextContent(/Expiring/);
});

test("its schedule lists 11 daily reminders, which the phone holds", async () => {
  const platform = await addPermitExpiringInTenDays();

  await press(/Transit permit/);
  await press("11 daily reminders at 09:00");

  const schedule = await screen.findByLabelText("Daily reminders at 09:00");
  expect(within(schedule).getAllByText(/Jan 2027/)).toHaveLength(11);
  await waitFor(() =>
    expect(platform.notifications.scheduled).toHaveLength(11),
  );
});
