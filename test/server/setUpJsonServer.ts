import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import {LOOPBACK_HOST} from '../../dev/config';

/** A loopback HTTP server that records each request and answers with the response last set. */
export function setUpJsonServer() {
  const requests: {path: string | undefined; authorization: string | undefined}[] = [];
  let nextResponse = {status: 500, body: {}};

  const server = http.createServer((request, response) => {
    requests.push({path: request.url, authorization: request.headers.authorization});
    response.writeHead(nextResponse.status, {'Content-Type': 'application/json'});
    response.end(JSON.stringify(nextResponse.body));
  });

  beforeAll(() => once(server.listen(0, LOOPBACK_HOST), 'listening'));
  beforeEach(() => {
    requests.length = 0;
  });
  afterAll(() => once(server.close(), 'close'));

  return {
    requests,
    getUrl: () => `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    setResponse(status: number, body: object) {
      nextResponse = {status, body};
    },
  };
}
