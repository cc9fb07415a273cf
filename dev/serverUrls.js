/** Returns the addresses of the dev servers on `hostname`. `npm run dev` passes their ports to Metro. */
export function getServerUrls(hostname) {
  return {
    apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
    pushGatewayUrl: `ws://${hostname}:${process.env.EXPO_PUBLIC_PUSH_GATEWAY_PORT}`,
  };
}
