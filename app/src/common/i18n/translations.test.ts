import { createI18n, resolveLanguage } from "./createI18n";
import { en } from "./en";
import { ptBR } from "./pt-BR";

function listPlaceholders(resource: object, prefix = ""): [string, string[]][] {
  return Object.entries(resource).flatMap(
    ([key, value]: [string, string | object]) => {
      if (typeof value !== "string")
        return listPlaceholders(value, `${prefix}${key}.`);
      const names = [...value.matchAll(/{{(\w+)/g)].map(
        ([, name = ""]) => name,
      );
      // A singular may spell its count out.
      return [[prefix + key, names.filter((name) => name !== "count").sort()]];
    },
  );
}

test("each Portuguese string has the placeholders of its English one", () => {
  expect(Object.fromEntries(listPlaceholders(ptBR))).toMatchObject(
    Object.fromEntries(listPlaceholders(en)),
  );
});

test.each([
  [1, "Falta 1 dia"],
  [2, "Faltam 2 dias"],
  [1095, "Faltam 1.095 dias"],
])("Portuguese counts %i remaining days as %p", (count, expected) => {
  expect(createI18n("pt-BR").t("documents.remaining.future", { count })).toBe(
    expected,
  );
});

test.each([
  ["pt-PT", "pt-BR"],
  ["es-AR", "en"],
])("a phone in %s gets %s", (languageTag, expected) => {
  expect(resolveLanguage("system", languageTag)).toBe(expected);
});
