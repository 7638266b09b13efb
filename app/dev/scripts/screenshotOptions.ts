import path from "node:path";
import { parseArgs } from "node:util";
import { z } from "zod";

import { LANGUAGES } from "@/common/i18n/createI18n";

import { REPOSITORY_DIRECTORY } from "./processes";

const THEMES = ["light", "dark"] as const;

const USAGE = `Usage: npm run screenshots -- [options]
  --scene REGEXP     only the scenes whose name matches
  --size WxH         default 390x844
  --language TAG     ${LANGUAGES.join(" or ")}; default en
  --theme NAME       light or dark; default both
  --text-scale N     default 1
  --output DIR       default docs/screenshots
  --preview URL      use a running preview instead of starting one
  --sheets           also write contact sheets`;

const optionsSchema = z.object({
  scene: z
    .string()
    .default("")
    .transform((pattern) => new RegExp(pattern)),
  size: z
    .string()
    .regex(/^\d+x\d+$/)
    .default("390x844")
    .transform((size) => {
      const [width = 0, height = 0] = size.split("x").map(Number);
      return { width, height };
    }),
  language: z.enum(LANGUAGES).default("en"),
  theme: z.enum(THEMES).optional(),
  "text-scale": z.coerce.number().positive().default(1),
  output: z.string().default("docs/screenshots"),
  preview: z.url().optional(),
  sheets: z.boolean().default(false),
});

export type ScreenshotOptions = ReturnType<typeof parseScreenshotOptions>;

export function parseScreenshotOptions() {
  const text = { type: "string" } as const;
  try {
    const { values } = parseArgs({
      options: {
        scene: text,
        size: text,
        language: text,
        theme: text,
        "text-scale": text,
        output: text,
        preview: text,
        sheets: { type: "boolean" },
      },
    });
    const options = optionsSchema.parse(values);
    return {
      ...options,
      themes: options.theme ? [options.theme] : THEMES,
      outputDirectory: path.resolve(REPOSITORY_DIRECTORY, options.output),
    };
  } catch (error) {
    const reason =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`${reason}\n${USAGE}`, { cause: error });
  }
}
