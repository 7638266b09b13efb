import { once } from "node:events";
import {
  createServer,
  request as sendRequest,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import { connect, type AddressInfo } from "node:net";
import type { Duplex } from "node:stream";
import { buffer } from "node:stream/consumers";

import { getServerUrl } from "./testServer";

interface Reply {
  status: number;
  body: Buffer | string;
}

/** Answers a request in the server's place. `forward` reaches the server; null drops the connection. */
export type Interceptor = (
  forward: () => Promise<Reply>,
  requestBody: Buffer,
) => Promise<Reply | null>;

/** One phone's network: a loopback proxy to the test server that records requests and injects faults. */
export class NetworkProxy {
  /** Such as `POST /sync`. */
  readonly requests: string[] = [];
  private isOnline = true;
  private readonly interceptors = new Map<string, Interceptor>();
  private readonly sockets = new Set<Duplex>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch(() => response.destroy());
  });

  private constructor(private readonly target: URL) {
    this.server.on("upgrade", (request, socket) => this.tunnel(request, socket));
    this.server.on("connection", (socket) => {
      this.sockets.add(socket);
      socket.on("close", () => this.sockets.delete(socket));
      if (!this.isOnline) socket.destroy();
    });
  }

  static async start(): Promise<NetworkProxy> {
    const proxy = new NetworkProxy(new URL(await getServerUrl()));
    await once(proxy.server.listen(0, "127.0.0.1"), "listening");
    return proxy;
  }

  get url(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.sockets.forEach((socket) => socket.destroy());
  }

  /** Handles the requests that start with `prefix` until the returned function is called. */
  intercept(prefix: string, interceptor: Interceptor): () => void {
    this.interceptors.set(prefix, interceptor);
    return () => void this.interceptors.delete(prefix);
  }

  interceptOnce(prefix: string, interceptor: Interceptor): void {
    const remove = this.intercept(prefix, (forward, requestBody) => {
      remove();
      return interceptor(forward, requestBody);
    });
  }

  countRequests(prefix: string): number {
    return this.requests.filter((line) => line.startsWith(prefix)).length;
  }

  close(): void {
    this.setOnline(false);
    this.server.close();
  }

  private async handleRequest(
    request: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const { method, url = "", headers } = request;
    const line = `${method} ${url}`;
    this.requests.push(line);
    const body = await buffer(request);
    let responseHeaders = {};

    const forward = async (): Promise<Reply> => {
      const upstream = sendRequest(this.target.origin + url, {
        method,
        headers,
        agent: false,
      }).end(body);
      const [reply] = (await once(upstream, "response")) as [IncomingMessage];
      responseHeaders = reply.headers.etag ? { etag: reply.headers.etag } : {};
      return { status: reply.statusCode ?? 0, body: await buffer(reply) };
    };

    const [, interceptor] =
      [...this.interceptors].find(([prefix]) => line.startsWith(prefix)) ?? [];
    const reply = await (interceptor ? interceptor(forward, body) : forward());
    if (!reply) return void response.destroy();
    response
      .writeHead(reply.status, { ...responseHeaders, connection: "close" })
      .end(reply.body);
  }

  private tunnel({ url, headers }: IncomingMessage, socket: Duplex): void {
    this.requests.push(`UPGRADE ${url}`);
    const upstream = connect(Number(this.target.port), this.target.hostname);
    const headerLines = Object.entries(headers).map(
      ([name, value]) => `${name}: ${String(value)}\r\n`,
    );
    upstream.write(`GET ${url} HTTP/1.1\r\n${headerLines.join("")}\r\n`);
    for (const [source, destination] of [
      [socket, upstream],
      [upstream, socket],
    ] as const) {
      source.pipe(destination);
      source.on("error", () => destination.destroy());
      source.on("close", () => destination.destroy());
    }
  }
}

/** The server handles the request, and the phone never learns of it. */
export const dropResponse: Interceptor = async (forward) => {
  await forward();
  return null;
};

export function respondWith(status: number, body = ""): Interceptor {
  return async () => ({ status, body });
}
