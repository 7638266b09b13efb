import type { DocumentKind } from "@/features/documents/domain/document";
import {
  FIREARM_TYPES,
  type FirearmFields,
} from "@/features/firearms/domain/firearm";

export interface SampleDocument {
  kind: DocumentKind;
  number: string;
  /** Both count from today. */
  issuedDaysAgo: number;
  daysLeft: number | null;
  notes?: string;
  archived?: boolean;
  files?: ("pdf" | "jpeg")[];
}

interface SampleFirearm extends FirearmFields {
  isFromClub?: boolean;
  documents: SampleDocument[];
}

export interface SampleSet {
  firearms: SampleFirearm[];
  personalDocuments: SampleDocument[];
}

export const typicalSet: SampleSet = {
  firearms: [
    {
      type: "pistol",
      make: "Taurus",
      model: "G3",
      calibre: "9x19mm",
      serial: "ACB482913",
      registrationNo: "1482076",
      documents: [
        {
          kind: "transit",
          number: "2026004418",
          issuedDaysAgo: 174,
          daysLeft: 10,
          notes: "Treino e competição, em todo o território nacional.",
          files: ["pdf"],
        },
        {
          kind: "craf",
          number: "1482076",
          issuedDaysAgo: 350,
          daysLeft: 745,
          files: ["jpeg", "pdf"],
        },
        { kind: "report", number: "", issuedDaysAgo: 380, daysLeft: null },
        {
          kind: "transit",
          number: "2026000731",
          issuedDaysAgo: 350,
          daysLeft: -170,
          archived: true,
          files: ["pdf"],
        },
        {
          kind: "authorization",
          number: "0417/2025",
          issuedDaysAgo: 460,
          daysLeft: -280,
          archived: true,
        },
      ],
    },
    {
      type: "revolver",
      make: "Taurus",
      model: "RT 85",
      calibre: ".38 SPL",
      serial: "KL204417",
      registrationNo: "0937145",
      documents: [
        {
          kind: "craf",
          number: "0937145",
          issuedDaysAgo: 1099,
          daysLeft: -4,
          files: ["pdf"],
        },
        {
          kind: "transit",
          number: "2026009102",
          issuedDaysAgo: 60,
          daysLeft: 124,
        },
      ],
    },
    {
      type: "long",
      make: "CBC",
      model: "7022",
      calibre: ".22 LR",
      serial: "EVH4471902",
      registrationNo: "1730562",
      isFromClub: true,
      documents: [
        { kind: "craf", number: "1730562", issuedDaysAgo: 251, daysLeft: 844 },
      ],
    },
  ],
  personalDocuments: [
    {
      kind: "cr",
      number: "000.812.447-30",
      issuedDaysAgo: 520,
      daysLeft: 575,
      files: ["pdf"],
    },
    { kind: "report", number: "3318/2026", issuedDaysAgo: 140, daysLeft: 225 },
  ],
};

const LONG_NUMBER =
  "2026.004418.0001-77/SFPC-2RM-SIGMA-08455.009312/2026-41-SEGUNDA-VIA-RETIFICADA";
const LONG_NOTES =
  "Válida para o trajeto entre o local de guarda e o estande de tiro, com a arma desmuniciada e a munição acondicionada em recipiente separado. ".repeat(
    8,
  );

export const longTextSet: SampleSet = {
  firearms: [
    {
      type: "long",
      make: "Companhia Brasileira de Cartuchos e Indústria de Material Bélico do Brasil",
      model:
        "Montenegro Standard Competition Edição Comemorativa do Centenário, cano de 28",
      calibre: "12 GA 3 polegadas Magnum com choques intercambiáveis",
      serial: "WWWW0123456789WWWW0123456789WWWW01234567",
      registrationNo: LONG_NUMBER,
      documents: [
        {
          kind: "transit",
          number: LONG_NUMBER,
          issuedDaysAgo: 150,
          daysLeft: 30,
          notes: LONG_NOTES,
          files: ["pdf"],
        },
        {
          kind: "craf",
          number: LONG_NUMBER,
          issuedDaysAgo: 2000,
          daysLeft: -900,
        },
      ],
    },
    {
      type: "pistol",
      make: "",
      model: "",
      calibre: "",
      serial: "1",
      registrationNo: "",
      documents: [],
    },
  ],
  personalDocuments: [
    {
      kind: "authorization",
      number: LONG_NUMBER,
      issuedDaysAgo: 10,
      daysLeft: 0,
      notes: LONG_NOTES,
    },
  ],
};

const LARGE_FIREARM_COUNT = 500;
const LARGE_DOCUMENT_KINDS = ["craf", "transit", "report", "other"] as const;

export function generateLargeSet(): SampleSet {
  const firearms = Array.from({ length: LARGE_FIREARM_COUNT }, (_, index) => ({
    type: FIREARM_TYPES[index % FIREARM_TYPES.length] ?? "pistol",
    make: index % 2 === 0 ? "Taurus" : "Imbel",
    model: `M${100 + index}`,
    calibre: ".380 ACP",
    serial: `SN${700000 + index}`,
    registrationNo: String(2000000 + index),
    documents: LARGE_DOCUMENT_KINDS.map((kind, kindIndex) => ({
      kind,
      number: String(3000000 + index * 4 + kindIndex),
      issuedDaysAgo: 400,
      daysLeft: ((index * 37 + kindIndex * 211) % 1000) - 60,
    })),
  }));
  return { firearms, personalDocuments: typicalSet.personalDocuments };
}
