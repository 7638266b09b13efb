import { screen } from "@testing-library/react-native";

import { openApp } from "../support/renderApp";
import {
  createClub,
  createOnlinePlatform,
  getServerDateIn,
} from "../support/server/clubs";
import { readMailedCode } from "../support/server/testServer";
import { openTab, press, typeText } from "../support/user";

test("a newly linked member signs in and sees the entity's competitions", async () => {
  const club = await createClub({
    competitions: [
      { name: "State match", date: getServerDateIn(35), place: "Vila Exemplo" },
      { name: "Summer Cup", date: getServerDateIn(14), place: "Main range" },
    ],
  });
  await openApp(undefined, await createOnlinePlatform());

  await openTab("Club");
  await press("Create account or sign in");
  await typeText("Email", club.email);
  await press("Send code");
  await screen.findByText("Check your email");
  await typeText("6-digit code", await readMailedCode(club.email));

  expect(await screen.findByText("Competitions")).toBeOnTheScreen();
  const [first, second] = screen.getAllByLabelText(/In \d+ days/);
  expect(first).toHaveTextContent(/Summer Cup.*Main range/);
  expect(second).toHaveTextContent(/State match.*Vila Exemplo/);
});
