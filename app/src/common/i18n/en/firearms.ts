export const firearms = {
  add: "Add firearm",
  new: "New firearm",
  edit: "Edit firearm",
  delete: "Delete firearm",
  deleteTitle: "Delete {{name}}?",
  deleteMessage:
    "Its documents and attached files are deleted too. This cannot be undone.",
  deleted: "Firearm deleted",
  types: {
    pistol: "Pistol",
    revolver: "Revolver",
    long: "Long gun",
  },
  filters: {
    all: "All",
    pistol: "Pistol",
    revolver: "Revolver",
    long: "Long",
  },
  fields: {
    type: "Type",
    make: "Make",
    model: "Model",
    calibre: "Calibre",
    serial: "Serial",
    registrationNo: "Registration number",
  },
  registration: "Registration",
  registrationHint: "The SIGMA or SINARM number",
  duplicateSerial: "{{name}} already has this serial. You can still save.",
  fillFromCertificate: "Fill from certificate",
  fillFromCertificateHint:
    "Choose the CRAF as a PDF or photo. It is saved with the firearm.",
  noDocumentsHint:
    "No documents yet. Add the CRAF and transit permits to be reminded before they expire.",
  nextToExpire: "Next to expire",
  nothingToExpire: "No expiry ahead",
  dayUnit_one: "day",
  dayUnit_other: "days",
  fromClub: "From your club",
  yourClub: "your club",
  importedFrom: "Imported from {{name}}",
  removedByClub: "No longer listed by the club",
  empty: {
    title: "No firearms yet",
    message:
      "Add one from its registration certificate and the details are filled in for you.",
    restore: "Restore a backup",
    signIn: "Sign in to your account",
  },
  emptyFilter: {
    title: "None of this type",
    message: "Choose All to see the whole collection.",
  },
  search: {
    title: "Search",
    label: "Firearm or document",
    clear: "Clear search",
    prompt: {
      title: "Search your collection",
      message: "By make, model, calibre, serial, document number or notes.",
    },
    noResults: {
      title: "Nothing found",
      message: "Try fewer words, or part of a number.",
    },
  },
} as const;
