import * as fc from "fast-check";

import { parseCalendarDate } from "@/common/dates/calendarDate";

import { toFragments } from "../../../../test/fixtures/extraction/layouts";

import { extractFields } from "./extractFields";
import { toPdfPages } from "./layout/pdfPages";
import { toRecognizedPage } from "./layout/recognizedPage";
import { SUBJECT_NOUNS, TITLES } from "./vocabulary/documents";
import { MAKES, PRODUCT_NOUNS } from "./vocabulary/firearms";
import { LABELS } from "./vocabulary/labels";

const PARAMETERS = { seed: 20270110, numRuns: 1000 };

const date = fc
  .tuple(
    fc.integer({ min: 0, max: 35 }),
    fc.oneof(
      fc.integer({ min: 0, max: 14 }),
      fc.constantFrom("fevereiro", "ABR", "June"),
    ),
    fc.oneof(
      fc.integer({ min: 2020, max: 2032 }),
      fc.integer({ min: 0, max: 9999 }),
    ),
    fc.constantFrom("/", ".", "-", " de ", " "),
  )
  .map(([day, month, year, separator]) => [day, month, year].join(separator));

const token = fc.oneof(
  fc.constantFrom(...LABELS.flatMap(({ phrases }) => phrases)),
  fc.constantFrom(
    ...[SUBJECT_NOUNS, PRODUCT_NOUNS].flatMap((nouns) =>
      Object.values(nouns).flat(),
    ),
    ...MAKES,
  ),
  fc.constantFrom(
    ":",
    ",",
    "/",
    "(",
    ")",
    "a",
    "até",
    ".380",
    "AB12345",
    "  ",
    "\n",
    "constructor",
  ),
  fc
    .tuple(fc.constantFrom("\nValidade: ", "\nEmissão\n", "\nVila/SP, "), date)
    .map((parts) => parts.join("")),
  date,
  fc.string({ unit: "binary" }),
);

const layout = fc
  .tuple(
    fc.constantFrom(...TITLES.flatMap(({ phrases }) => phrases)),
    fc.array(token, { maxLength: 60, size: "max" }),
  )
  .map(([title, tokens]) => `# ${title}\nArma de fogo\n${tokens.join(" ")}`);

const coordinate = fc.oneof(fc.integer({ min: -50, max: 400 }), fc.double());

test("any text yields only real dates, in order", async () => {
  let dateCount = 0;
  await fc.assert(
    fc.property(layout, fc.boolean(), (text, isRecognized) => {
      const fields = extractFields([
        { fragments: toFragments(text), isRecognized },
      ]);
      const dates = [fields?.issueDate, fields?.expiryDate].filter(
        (value) => typeof value === "string",
      );
      dateCount += dates.length;
      expect(
        dates.map((value) => parseCalendarDate(value, ["YYYY-MM-DD"])),
      ).toEqual([...dates].sort());
    }),
    PARAMETERS,
  );
  expect(dateCount).toBeGreaterThan(100);
});

test("no OCR geometry makes the rules throw", async () => {
  const frame = fc.record({
    left: coordinate,
    top: coordinate,
    width: coordinate,
    height: coordinate,
  });
  const line = fc.record({
    text: token,
    elements: fc.array(fc.record({ text: token, frame })),
  });
  await fc.assert(
    fc.property(fc.array(line), (lines) => {
      expect(() =>
        extractFields([toRecognizedPage({ blocks: [{ lines }] })]),
      ).not.toThrow();
    }),
    PARAMETERS,
  );
});

test("no PDF geometry makes the rules throw", async () => {
  const item = fc.record({
    str: fc.oneof(token, layout),
    transform: fc.array(coordinate, { minLength: 6, maxLength: 6 }),
    width: coordinate,
  });
  await fc.assert(
    fc.property(fc.array(item), (items) => {
      expect(() => extractFields(toPdfPages(items))).not.toThrow();
    }),
    PARAMETERS,
  );
});
