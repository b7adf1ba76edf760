import type { ManualClock } from '../../../apps/mobile/test/fakes/manualClock';

export const NETWORK_FAULTS = [
  'offline',
  'timeoutBeforeServer',
  'timeoutAfterServer',
  'serviceUnavailable',
  'badGatewayAfterServer',
  'lostResponse',
  'truncatedResponse',
  'portal200',
  'portal403',
  'portal409',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

const REQUEST_TIMEOUT_MS = 15_000;
const PORTAL_PAGE = '<html><body>Accept the terms to use the station Wi-Fi</body></html>';

function exceedTimeout(clock: ManualClock): Promise<Response> {
  clock.advanceBy(REQUEST_TIMEOUT_MS);
  return new Promise(() => {});
}

/** `deliverRequest` passes the request to the real server. */
export async function applyNetworkFault(
  fault: NetworkFault,
  deliverRequest: () => Promise<Response>,
  clock: ManualClock,
): Promise<Response> {
  switch (fault) {
    case 'offline':
      throw new TypeError('Network request failed');
    case 'timeoutBeforeServer':
      return exceedTimeout(clock);
    case 'timeoutAfterServer':
      await deliverRequest();
      return exceedTimeout(clock);
    case 'serviceUnavailable':
      return Response.json({ code: 'serviceUnavailable', message: 'The server is unavailable.' }, { status: 503 });
    case 'badGatewayAfterServer':
      await deliverRequest();
      return new Response('<html>502 Bad Gateway</html>', { status: 502 });
    case 'lostResponse':
      await deliverRequest();
      throw new TypeError('Network request failed');
    case 'truncatedResponse': {
      const response = await deliverRequest();
      return new Response((await response.text()).slice(0, -2), response);
    }
    case 'portal200':
      return new Response(PORTAL_PAGE, { status: 200 });
    case 'portal403':
      return new Response(PORTAL_PAGE, { status: 403 });
    case 'portal409':
      return new Response(PORTAL_PAGE, { status: 409 });
  }
}
