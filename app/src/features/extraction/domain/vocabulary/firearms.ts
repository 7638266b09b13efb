import type { FirearmType } from "@/features/firearms/domain/firearm";

import { parseList } from "./grammar";

/** "otherFirearm" is a firearm that has none of the app's types. */
export type Product =
  FirearmType | "otherFirearm" | "ammunition" | "accessory" | "vehicle";

export const PRODUCT_NOUNS: Record<Product, string[]> = {
  pistol: parseList("pistola, pistolas, pistol"),
  revolver: parseList("revolver, revolveres"),
  long: parseList(`
    espingarda, carabina, fuzil, rifle, mosquetao, escopeta, arma longa, shotgun, carbine, long gun`),
  otherFirearm: parseList("garrucha, pistolete, metralhadora, submetralhadora"),
  ammunition: parseList(`
    municao, municoes, cartucho, cartuchos, espoleta, espoletas, polvora, projetil, projeteis,
    ammunition, cartridges, rounds`),
  accessory: parseList(`
    acessorio, acessorios, carregador, carregadores, luneta, mira, coldre, maleta, estojo, estojos, cofre,
    kit, caixa, caixas, volume, volumes, magazine, scope, holster`),
  vehicle: parseList("veiculo, automovel, vehicle"),
};

/** Only needed where a make has no label, or contains a word that is a label elsewhere. */
export const MAKES = parseList(`
  taurus, forjas taurus, forjas taurus s a, taurus armas, taurus armas s a, cbc,
  companhia brasileira de cartuchos, cia brasileira de cartuchos, boito, amantino, e r amantino, imbel,
  industria de material belico, industria de material belico do brasil, rossi, amadeo rossi, glock,
  beretta, pietro beretta, sig sauer, iwi, bersa, hatsan, benelli, winchester, mossberg, ruger,
  sturm ruger, springfield, springfield armory, huglu, armsan, tikka, browning, smith wesson, cz,
  ceska zbrojovka, stoeger, colt, remington, walther, tanfoglio, canik, heckler koch, savage, marlin,
  sako, arex, girsan, franchi, fn herstal, steyr, kimber, henry`);

/** May follow the figure of a calibre. */
export const CALIBRE_WORDS = new Set(
  parseList(`
    mm, acp, auto, automatic, spl, special, especial, spc, mag, magnum, lr, long, rifle, short, curto,
    longo, s&w, sw, win, winchester, rem, remington, nato, luger, parabellum, ga, gauge, bore, wmr, hmr,
    super, colt, springfield, sprg, creedmoor, tpc, casull, blackout, gov't`),
);

/** The legal class that may follow a calibre, and is not part of it. */
export const CALIBRE_CLASSES = parseList(
  "permitido, restrito, permitted, restricted",
);

/** Printed in place of a value. */
export const PLACEHOLDERS = new Set(
  parseList(`
    na, nd, ni, nc, sn, naoinformado, naoinformada, naoconsta, naoseaplica, naoidentificado,
    naoidentificada, naoespecificado, semmodelo, semmarca, adefinir, ilegivel, nenhum, diversos, diversas,
    varios, varias, none, unknown, notstated, notspecified, notapplicable`),
);
