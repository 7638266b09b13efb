import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

import {
  startMetro,
  startServer,
  type ServerProcess,
} from "../scripts/processes";

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

export async function startPreviewServer(): Promise<ServerProcess> {
  const port = String(await findFreePort());
  return startMetro("preview", ["--web", "--localhost", "--port", port]);
}

/** An API with the sample clubs, on a database that is dropped when it stops. */
export function startTemporaryApi(): ServerProcess {
  return startServer({
    command: "poetry",
    args: "-C server run python -m dev --temporary --sample-data".split(" "),
    readyPattern: /^\{"url": "(.+)"\}$/,
  });
}
