import { AxiosError } from 'axios';

class ErrorResponse {
  constructor(status, data) {
    Object.assign(this, { status, data });
  }
}

/** A route's result that simulates an unreachable server. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

export function buildErrorResponse(
  status,
  code,
  message = `Request failed: ${code}.`,
  details = {},
) {
  return new ErrorResponse(status, { code, message, ...details });
}

/**
 * Returns a stand-in for the API. `initialRoutes` maps 'METHOD /path' to a response body, an error
 * response, NO_RESPONSE, or a function from the request to one of those. Other routes answer 404.
 */
export function createStubServer(initialRoutes) {
  const routes = { ...initialRoutes };
  const requests = [];
  const sockets = new Set();

  async function httpAdapter(config) {
    const { data, headers, method, params, signal, timeout, url } = config;
    const route = `${method.toUpperCase()} ${url}`;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { route, body, params, signal, timeout, headers: headers.toJSON() };
    requests.push(request);

    const handler = route in routes ? routes[route] : buildErrorResponse(404, 'route_not_stubbed');
    const result = await (typeof handler === 'function' ? handler(request) : handler);
    if (result === NO_RESPONSE) {
      throw new AxiosError(`${route} has no response.`, AxiosError.ERR_NETWORK, config);
    }
    if (result instanceof ErrorResponse) {
      throw new AxiosError(`${route} failed.`, AxiosError.ERR_BAD_RESPONSE, config, null, result);
    }
    return { status: 200, data: result ?? '', headers: {}, config };
  }

  function openSocket() {
    const socket = {
      send(message) {
        socket.token = JSON.parse(message).token;
        socket.onmessage({ data: JSON.stringify({ topics: [] }) });
      },
      close: code => sockets.delete(socket) && socket.onclose?.({ code }),
    };
    sockets.add(socket);
    Promise.resolve().then(() => socket.onopen?.());
    return socket;
  }

  return {
    transport: { httpAdapter, openSocket },
    setRoutes: nextRoutes => Object.assign(routes, nextRoutes),
    /** Returns the requests to `route`, or every request, in order. */
    getRequests: route => requests.filter(request => !route || request.route === route),
    getOpenSockets: () => [...sockets],
    publishUpdate: update =>
      sockets.forEach(socket => socket.onmessage({ data: JSON.stringify(update) })),
  };
}
