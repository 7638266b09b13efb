export const extraction = {
  analyzing: "Reading the document…",
  analyzingHint: "On this phone. You can keep typing.",
  cancel: "Stop reading",
  filled_one:
    "{{count}} field was filled from the file. Check it before saving.",
  filled_other:
    "{{count}} fields were filled from the file. Check them before saving.",
  accept: "Accept",
  firearmOffer: "Also save on this firearm",
  serialMismatch:
    "The file shows serial {{fileSerial}}, but this firearm's is {{firearmSerial}}. Check that it is the right file.",
  notCertificate:
    "This file does not look like a CRAF, so its number and dates were not used. Remove it, or fill them in yourself.",
} as const;
