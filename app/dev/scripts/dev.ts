import { networkInterfaces } from "node:os";

import { DEV_API_PORT } from "../apiPort";
import { SAMPLE_PIN } from "../preview/options";

import { startMetro, startServer, type ServerProcess } from "./processes";

const PHONE_PORT = "8081";
const PREVIEW_PORT = "8082";

/** The API reads HOST too. By default nothing is reachable from another device. */
const isOpenToNetwork = process.env.HOST === "0.0.0.0";

const servers: ServerProcess[] = [];
let isStopping = false;

async function stopAll(): Promise<void> {
  isStopping = true;
  await Promise.all(servers.map((server) => server.stop()));
}

function track(server: ServerProcess): Promise<string> {
  servers.push(server);
  return server.url;
}

const logAs = (name: string) => (line: string) => {
  if (line.trim() && !isStopping) console.log(`[${name}] ${line}`);
};

function describePhoneAddress(): string {
  if (!isOpenToNetwork) {
    return `http://localhost:${PHONE_PORT}  (for a phone on your network: HOST=0.0.0.0 npm run dev)`;
  }
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `http://${address}:${PHONE_PORT}`)
    .join("  ");
}

async function runAll(): Promise<void> {
  // First, so that its message about a missing service is the only output.
  await track(
    startServer({
      command: "poetry",
      args: ["-C", "server", "run", "python", "-m", "dev"],
      environment: { PORT: String(DEV_API_PORT) },
      readyPattern: /^Club console: (\S+)/,
      onLine: logAs("api"),
    }),
  );
  const phoneHost = isOpenToNetwork ? "--lan" : "--localhost";
  const [, previewUrl] = await Promise.all([
    track(
      startMetro(
        "phone",
        ["--dev-client", phoneHost, "--port", PHONE_PORT],
        logAs("phone"),
      ),
    ),
    track(
      startMetro(
        "preview",
        ["--web", "--localhost", "--port", PREVIEW_PORT],
        logAs("preview"),
      ),
    ),
  ]);
  console.log(`
  Preview        ${previewUrl}
  Sample data    ${previewUrl}/?data=typical  (PIN ${SAMPLE_PIN})
  Phone (Metro)  ${describePhoneAddress()}
  API            http://localhost:${DEV_API_PORT}
  Club console   http://localhost:${DEV_API_PORT}/console

  Sign in as member@example.com in the app and staff@example.com in the console.
  The codes appear below. Ctrl-C stops everything.
`);
  await Promise.race(servers.map(({ exited }) => exited));
  throw new Error("A server exited, so the others were stopped.");
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
  process.on(signal, () => void stopAll());
}

runAll().catch((error: Error) => {
  if (isStopping) return;
  console.error(error.message);
  process.exitCode = 1;
  void stopAll();
});
