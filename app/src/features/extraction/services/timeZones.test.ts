import { execFileSync } from "node:child_process";
import path from "node:path";

const APP_DIRECTORY = path.join(__dirname, "../../../..");

// A process cannot change its time zone under Jest, so the reader runs in a child process.
test.each(["Pacific/Pago_Pago", "America/Sao_Paulo", "Pacific/Kiritimati"])(
  "a date is the printed day, as a string, in %s",
  (timeZone) => {
    const output = execFileSync(
      process.execPath,
      [
        "--import",
        "tsx",
        "dev/scripts/extract.ts",
        "test/fixtures/extraction/craf-labels-first.pdf",
      ],
      {
        cwd: APP_DIRECTORY,
        env: { ...process.env, TZ: timeZone },
        encoding: "utf8",
      },
    );
    expect(JSON.parse(output)).toMatchObject({ expiryDate: "2030-03-18" });
  },
);
