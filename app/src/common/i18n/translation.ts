/**
 * The keys of an English resource, with any string as their value. A plural may add `_zero`,
 * because CLDR gives Portuguese "0 documento" where Brazilians write "0 documentos".
 */
export type Translation<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string
    ? string
    : Translation<Resource[Key]>;
} & {
  [
    Key in keyof Resource as Key extends `${infer Base}_other`
      ? `${Base}_zero`
      : never
  ]?: string;
};
