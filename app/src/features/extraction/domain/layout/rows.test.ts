import { buildRows } from "./rows";

const createFragment = (
  text: string,
  left: number,
  right: number,
  centerY = 0,
) => ({ text, left, right, centerY, fontSize: 10 });

function getTexts(...fragments: ReturnType<typeof createFragment>[]) {
  return buildRows({ fragments, isRecognized: false }).map((row) =>
    row.map(({ text }) => text),
  );
}

test("joins the pieces of a word without a space", () => {
  expect(
    getTexts(createFragment("Vali", 0, 20), createFragment("dade", 20, 40)),
  ).toEqual([["Validade"]]);
});

test("drops text that is printed twice to simulate bold type", () => {
  expect(
    getTexts(
      createFragment("Marca", 0, 25),
      createFragment("Marca", 0.3, 25.3),
    ),
  ).toEqual([["Marca"]]);
});

test("splits at a narrow gutter where other rows have a column edge", () => {
  const [firstRow] = getTexts(
    createFragment("Certificado de", 0, 70),
    createFragment("471867", 77, 110),
    createFragment("Iolanda", 77, 115, 20),
    createFragment("17/08/2028", 77, 130, 40),
  );
  expect(firstRow).toEqual(["Certificado de", "471867"]);
});

test("keeps the words of a justified line together", () => {
  expect(
    getTexts(createFragment("válido", 0, 30), createFragment("até", 44, 60)),
  ).toEqual([["válido até"]]);
});
