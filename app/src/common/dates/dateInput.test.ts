import { insertDateSeparators, parseDateInput } from "./dateInput";

test.each([
  "03/04/2027",
  "3/4/2027",
  "03-04-2027",
  "03.04.2027",
  " 03/04/2027 ",
  "2027-04-03",
])("%p is 3 April 2027", (text) => {
  expect(parseDateInput(text)).toBe("2027-04-03");
});

test.each([
  "31/02/2027",
  "04/13/2027",
  "03/04/27",
  "03/04/0202",
  "03/04",
  "soon",
])("%p is refused", (text) => {
  expect(parseDateInput(text)).toBeNull();
});

test("typing digits one by one inserts the slashes", () => {
  const text = [..."03042027"].reduce(
    (typed, digit) => insertDateSeparators(typed + digit),
    "",
  );

  expect(text).toBe("03/04/2027");
});
