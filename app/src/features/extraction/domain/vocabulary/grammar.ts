/** Splits a comma-separated vocabulary list. */
export function parseList(list: string): string[] {
  return list.split(",").map((item) => item.trim());
}

/** Skipped when phrases are matched, so "Nº de série" and "Nº série" are one phrase. */
export const STOP_WORDS = new Set(
  parseList("de, do, da, dos, das, deste, desta, of, the, para, for, presente"),
);

/** Spellings of "number". Phrases write them all as "#". */
export const NUMBER_WORDS = new Set(
  parseList("#, n, nº, nr, nro, nrº, num, numº, numero, number, nbr"),
);

/** What OCR makes of "Nº". */
export const MISREAD_NUMBER_WORDS = new Set(
  parseList("ne, n2, n9, n0, ng, nq, nc, ns, noº, n2º"),
);

/** A line that ends with one of these words continues on the next line. */
export const LINE_END_CONNECTORS = new Set(
  parseList(
    "de, do, da, dos, das, para, e, em, por, pela, pelo, com, sob, of, the, for, and",
  ),
);

/** A line that starts with one of these words continues the previous line. */
export const LINE_START_CONNECTORS = new Set(parseList("de, do, da, para, of"));

/** Real words that are one edit away from a vocabulary word, and must not be corrected to it. */
export const LOOKALIKE_WORDS = parseList(`
  validada, validado, validar, emissor, emissora, expedidor, missao, comissao, admissao, omitido,
  modulo, marco, marcas, marcar, seria, serio, series, sigla, ponte, parte, forte, corte, norte,
  sorte, porto, lauro, certifico, certificada, registrado, licenciado, exames, issuer, declarado,
  autorizado, avaliada, calibres, modelos, especial, produtor, tiro, cacador`);

/** A full stop after one of these does not end a sentence. */
export const ABBREVIATIONS = new Set(
  parseList(`
    art, arts, cad, cal, cap, cel, cia, com, comp, corp, del, doc, dra, fab, gen, inc, ind, ltd, ltda, maj, mat,
    mod, num, nro, prof, reg, sgt, sra, ten, jan, fev, feb, mar, abr, apr, jun, jul, ago, aug, set, sep, sept,
    out, oct, nov, dez, dec`),
);
