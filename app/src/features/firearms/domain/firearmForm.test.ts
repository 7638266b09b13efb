import { firearmFormSchema, toFirearmFormValues } from "./firearmForm";

test.each([
  [" ", "serialRequired"],
  ["A", undefined],
  ["A".repeat(40), undefined],
  ["A".repeat(41), "serialTooLong"],
])("serial %p gives the error %s", (serial, expected) => {
  const result = firearmFormSchema.safeParse(
    toFirearmFormValues({ type: "pistol", serial }),
  );

  expect(result.error?.issues[0]?.message).toBe(expected);
});
