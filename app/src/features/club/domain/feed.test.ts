import { getInitials } from "./feed";

test.each([
  ["Clube de Tiro Serra Azul", "SA"],
  ["Clube Águia de Ouro", "ÁO"],
  ["CBTP", "C"],
  ["clube do vale", "C"],
])("the initials of %s are %s", (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
