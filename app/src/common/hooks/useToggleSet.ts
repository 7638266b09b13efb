import { useState } from "react";

/** A list of values, each of which `toggle` adds or removes. */
export function useToggleSet<Value>(
  initialValues: Value[] = [],
): [Value[], (value: Value) => void] {
  const [values, setValues] = useState(initialValues);
  const toggle = (value: Value) =>
    setValues((current) =>
      current.includes(value)
        ? current.filter((other) => other !== value)
        : [...current, value],
    );
  return [values, toggle];
}
