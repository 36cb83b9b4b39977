import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';

function sendResponse(response, status, contentType, body) {
  response.writeHead(status, { 'Content-Type': contentType }).end(body);
}

/** Sends the headers and the first half of the real response. */
async function sendFirstHalf(response, targetUrl) {
  const body = Buffer.from(await (await fetch(targetUrl)).arrayBuffer());
  response.writeHead(200, { 'Content-Type': 'application/zip', 'Content-Length': body.length });
  await new Promise((resolve) => response.write(body.subarray(0, body.length / 2), resolve));
}

const FAULT_HANDLERS = {
  // The second half never arrives.
  timeout: sendFirstHalf,
  serverError: (response) => sendResponse(response, 503, 'text/plain', 'Unavailable'),
  notFound: (response) => sendResponse(response, 404, 'text/plain', 'Not found'),
  emptyList: (response) => sendResponse(response, 200, 'application/json', '[]'),
  captivePortal: (response) => sendResponse(response, 200, 'text/html', '<h1>Sign in</h1>'),
  async cutConnection(response, targetUrl) {
    await sendFirstHalf(response, targetUrl);
    response.destroy();
  },
};

/** A loopback proxy in front of the content server, which can fail as a real network does. */
export class FaultProxy {
  /** A key of `FAULT_HANDLERS`, or undefined to forward every request. */
  fault = undefined;
  private readonly server = createServer((request, response) =>
    this.handleRequest(request, response),
  );

  constructor(private readonly serverUrl) {}

  /** Resolves to the proxy's URL. */
  async startProxy() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  stopProxy() {
    this.server.close();
    this.server.closeAllConnections();
  }

  private handleRequest(request, response) {
    const targetUrl = this.serverUrl + request.url;
    if (this.fault) {
      response.setHeader('Access-Control-Allow-Origin', '*');
      FAULT_HANDLERS[this.fault](response, targetUrl);
      return;
    }
    const { method, headers } = request;
    request.pipe(
      sendRequest(targetUrl, { method, headers, agent: false }, (serverResponse) =>
        serverResponse.pipe(response.writeHead(serverResponse.statusCode, serverResponse.headers)),
      ),
    );
  }
}
