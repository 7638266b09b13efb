import { screen } from "@testing-library/react-native";

import {
  CLUB_NAME,
  createClub,
  openAppAs,
  PISTOL,
  RIFLE,
} from "../support/server/clubs";
import { openTab, press } from "../support/user";

test("after a sync, a member has the club's two firearms and the licence certificate", async () => {
  const club = await createClub({
    firearms: [PISTOL, RIFLE],
    licence: { number: "000.412.873-10" },
  });

  await openAppAs(club.email);

  for (const { serial } of [PISTOL, RIFLE]) {
    await press(new RegExp(serial));
    expect(
      await screen.findByText(`Imported from ${CLUB_NAME}`),
    ).toBeOnTheScreen();
    await press("Back");
  }
  await openTab("Documents");
  expect(
    await screen.findByRole("button", { name: /Licence certificate/ }),
  ).toHaveTextContent(/000\.412\.873-10/);
});
