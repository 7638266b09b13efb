import { screen } from "@testing-library/react-native";

import { recognizeLayout } from "../fixtures/extraction/layouts";
import { PHOTO_FILE } from "../support/files";
import { countRows } from "../support/phone";
import { openApp } from "../support/renderApp";
import {
  attachFrom,
  openPersonalDocumentForm,
  press,
  typeText,
} from "../support/user";

async function attachPermitAfterTypingNumber() {
  const platform = await openApp();
  await openPersonalDocumentForm();
  await typeText("Number", "TYPED-1");
  platform.textRecognizer.result = recognizeLayout(
    "# PORTE FEDERAL DE ARMA\nCertificado Nº: A00012345\nValidade: 02/03/2030",
  );
  platform.filePicker.enqueue(PHOTO_FILE);
  await attachFrom("Gallery");
  await screen.findByText(/filled from the file/);
  return platform;
}

test("a permit photo keeps the typed number, and fills and highlights the empty expiry", async () => {
  await attachPermitAfterTypingNumber();

  expect(screen.getByLabelText("Number")).toHaveDisplayValue("TYPED-1");
  expect(
    screen.getByLabelText("Number").props.accessibilityHint,
  ).toBeUndefined();
  expect(screen.getByLabelText("Expiry date")).toHaveDisplayValue("2 Mar 2030");
  expect(screen.getByLabelText("Expiry date")).toHaveProp(
    "accessibilityHint",
    "Filled from the file",
  );
});

test("nothing is saved until the user taps Save", async () => {
  const platform = await attachPermitAfterTypingNumber();
  expect(countRows(platform)).toEqual({
    firearms: 0,
    documents: 0,
    attachments: 0,
  });

  await press("Save");

  expect(
    await screen.findByRole("button", {
      name: /Carry permit.*TYPED-1.*2 Mar 2030/,
    }),
  ).toBeOnTheScreen();
  expect(countRows(platform)).toEqual({
    firearms: 0,
    documents: 1,
    attachments: 1,
  });
});
