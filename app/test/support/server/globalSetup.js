const { spawn } = require("node:child_process");
const { once } = require("node:events");
const { createServer } = require("node:http");
const path = require("node:path");
const { createInterface } = require("node:readline");

const SERVER_DIRECTORY = path.resolve(__dirname, "../../../../server");

function spawnServer() {
  const child = spawn("poetry", ["run", "python", "-m", "dev", "--temporary"], {
    cwd: SERVER_DIRECTORY,
    stdio: ["pipe", "pipe", "inherit"],
  });
  const exit = once(child, "close");
  const readyLine = Promise.race([
    once(createInterface(child.stdout), "line").then(([line]) => line),
    exit.then(([code]) => {
      throw new Error(`The Flask server exited with code ${code}`);
    }),
  ]);
  // The server drops its database when its input closes, even if Jest is killed.
  const stop = () => {
    child.stdin.end();
    return Promise.allSettled([exit]);
  };
  return { readyLine, stop };
}

/** Test files ask this launcher for the server's URL, so the server starts only if one needs it. */
module.exports = async function startLauncher() {
  let server;
  const launcher = createServer((_request, response) => {
    // An idle connection would time out while Jest compiles, and reset the next request.
    response.setHeader("Connection", "close");
    server ??= spawnServer();
    server.readyLine.then(
      (line) => response.end(line),
      (error) => response.writeHead(500).end(error.message),
    );
  });
  await once(launcher.listen(0, "127.0.0.1"), "listening");
  process.env.TEST_SERVER_LAUNCHER_URL = `http://127.0.0.1:${launcher.address().port}`;

  globalThis.stopTestServer = async () => {
    launcher.close();
    await server?.stop();
  };
};
