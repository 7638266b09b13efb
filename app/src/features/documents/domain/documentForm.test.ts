import { documentFormSchema } from "./documentForm";

function listErrors(values: object) {
  const result = documentFormSchema.safeParse({
    kind: "transit",
    number: "",
    issueDate: "",
    expiryDate: "",
    notes: "",
    ...values,
  });
  return (
    result.error?.issues.map(
      ({ path, message }) => `${path.join()}: ${message}`,
    ) ?? []
  );
}

test.each(["craf", "cr"])("a %s needs a number", (kind) => {
  expect(listErrors({ kind, number: "  " })).toEqual([
    "number: numberRequired",
  ]);
});

test.each(["transit", "report", "carry", "authorization", "other"])(
  "a %s needs only its kind",
  (kind) => {
    expect(listErrors({ kind })).toEqual([]);
  },
);

test("the expiry cannot precede the issue date", () => {
  expect(
    listErrors({ issueDate: "02/03/2027", expiryDate: "01/03/2027" }),
  ).toEqual(["expiryDate: expiryBeforeIssue"]);
});

test("the expiry can be the issue date", () => {
  expect(
    listErrors({ issueDate: "02/03/2027", expiryDate: "2/3/2027" }),
  ).toEqual([]);
});

test("an impossible date is an error, not an empty date", () => {
  expect(listErrors({ expiryDate: "31/02/2027" })).toEqual([
    "expiryDate: dateNonexistent",
  ]);
});
