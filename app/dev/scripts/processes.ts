import { spawn, type ChildProcess } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";

export const APP_DIRECTORY = path.resolve(__dirname, "../..");
export const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);
export const EXPO_CLI = require.resolve("expo/bin/cli");

/** No Expo account, telemetry, tool download or mDNS advertisement. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
};

export interface ServerProcess {
  /** The first group of `readyPattern`. Rejects with the process's output if it exits first. */
  url: Promise<string>;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

interface ServerOptions {
  command: string;
  args: string[];
  environment?: Record<string, string>;
  readyPattern: RegExp;
  /** Receives the output that follows the ready line. */
  onLine?: (line: string) => void;
}

export function startServer({
  command,
  args,
  environment,
  readyPattern,
  onLine,
}: ServerOptions): ServerProcess {
  const child = spawn(command, args, {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, ...environment },
  });
  const exited = new Promise((resolve) => child.on("close", resolve));
  const url = new Promise<string>((resolve, reject) => {
    let startupLines: string[] | null = [];
    readLines(child, (line) => {
      if (!startupLines) return onLine?.(line);
      startupLines.push(line);
      const address = readyPattern.exec(line)?.[1];
      if (!address) return;
      startupLines = null;
      resolve(address);
    });
    child.on("error", ({ message }) =>
      reject(new Error(`Cannot run ${command}: ${message}`)),
    );
    void exited.then(() => reject(new Error(startupLines?.join("\n"))));
  });
  return {
    url,
    exited,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

export function startMetro(
  entry: "phone" | "preview",
  args: string[],
  onLine?: (line: string) => void,
): ServerProcess {
  return startServer({
    command: process.execPath,
    args: [EXPO_CLI, "start", path.join(APP_DIRECTORY, "dev", entry), ...args],
    environment: { ...EXPO_ENVIRONMENT, BROWSER: "none" },
    readyPattern: /Waiting on .*?(http:\/\/[\w.:-]+)/,
    onLine,
  });
}

function readLines(child: ChildProcess, onLine: (line: string) => void): void {
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on("line", onLine);
  }
}
