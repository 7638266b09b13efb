import { execFileSync } from "node:child_process";

// A process reads its time zone once, so each zone gets its own.
const SCRIPT = `
  const { addDays, countDays, toCalendarDate, toLocalTime } = require("./calendarDate.ts");
  const { parseDateInput, toDateInput } = require("./dateInput.ts");
  const { formatDate } = require("../i18n/formatters.ts");
  console.log(JSON.stringify({
    typed: parseDateInput("10/03/2027"),
    edited: parseDateInput(toDateInput("2027-03-10")),
    pickedAtMidnight: toCalendarDate(new Date(2027, 2, 10, 0, 0)),
    pickedAtEndOfDay: toCalendarDate(new Date(2027, 2, 10, 23, 59)),
    shown: formatDate(() => "en", "2027-03-10", "D MMM YYYY"),
    reminder: toLocalTime("2027-03-10", 9).toString().slice(4, 21),
    dayCount: countDays(toCalendarDate(new Date(2027, 2, 10, 15)), addDays("2027-03-10", 10)),
  }));
`;

test.each([
  ["UTC-11", "Pacific/Pago_Pago"],
  ["UTC-3", "America/Sao_Paulo"],
  ["UTC+14", "Pacific/Kiritimati"],
  ["a zone with daylight saving", "America/New_York"],
])("a date keeps its day at %s", (_, timeZone) => {
  const output = execFileSync(
    process.execPath,
    ["--require", "tsx/cjs", "--eval", SCRIPT],
    { cwd: __dirname, env: { ...process.env, TZ: timeZone }, encoding: "utf8" },
  );

  expect(JSON.parse(output)).toEqual({
    typed: "2027-03-10",
    edited: "2027-03-10",
    pickedAtMidnight: "2027-03-10",
    pickedAtEndOfDay: "2027-03-10",
    shown: "10 Mar 2027",
    reminder: "Mar 10 2027 09:00",
    dayCount: 10,
  });
});
