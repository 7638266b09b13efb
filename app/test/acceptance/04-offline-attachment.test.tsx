import { act, screen } from "@testing-library/react-native";

import { PDF_FILE } from "../support/files";
import { openApp } from "../support/renderApp";
import {
  attachFrom,
  chooseOption,
  openPersonalDocumentForm,
  press,
} from "../support/user";

test("an attached PDF opens in airplane mode", async () => {
  const platform = await openApp();
  await openPersonalDocumentForm();
  await chooseOption("Kind", "Carry permit");
  platform.filePicker.enqueue(PDF_FILE);
  await attachFrom("Files");
  await screen.findByText("guia.pdf");
  await press("Save");

  await act(async () => platform.device.setOnline(false));
  await press(/Carry permit.*Valid/);
  await press(/guia\.pdf/);

  const viewer = await screen.findByTestId("pdf-view");
  expect([...platform.fileStore.readFile(viewer.props.uri as string)]).toEqual([
    ...PDF_FILE.bytes,
  ]);
});
