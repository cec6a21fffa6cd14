import './messageEventPolyfill';
import { HEARTBEAT_INTERVAL_MS, LIVE_PATH, serverFrameSchema, type ServerFrame } from '@gym/contract/live';
import ReconnectingWebSocket from 'partysocket/ws';

const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const MIN_RECONNECTION_DELAY_MS = 500;
const RECONNECTION_JITTER_MS = 1000;

interface LiveSocketOptions {
  apiUrl: string;
  getAccessToken: () => Promise<string | undefined>;
  onFrame: (frame: ServerFrame) => void;
  /** Called for every lost connection and failed attempt. The socket reconnects by itself, with backoff. */
  onDisconnect: (closeCode: number) => void;
}

/** Returns the function that closes the socket for good. */
export function openLiveSocket({ apiUrl, getAccessToken, onFrame, onDisconnect }: LiveSocketOptions): () => void {
  const socket = new ReconnectingWebSocket(apiUrl.replace(/^http/, 'ws') + LIVE_PATH, [], {
    // The jitter spreads out the devices that a restarted server dropped together.
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS + Math.random() * RECONNECTION_JITTER_MS,
    reconnectionDelayGrowFactor: 2,
    connectionTimeout: 10_000,
  });
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;

  /** A phone that changes networks keeps a socket that looks open and receives nothing. */
  function restartSilenceTimer(): void {
    clearTimeout(silenceTimer);
    silenceTimer = setTimeout(() => socket.reconnect(), SILENCE_TIMEOUT_MS);
  }

  socket.onopen = async () => {
    restartSilenceTimer();
    const accessToken = await getAccessToken();
    if (socket.readyState === socket.OPEN) {
      socket.send(JSON.stringify({ accessToken }));
    }
  };
  socket.onmessage = ({ data }) => {
    restartSilenceTimer();
    // A frame from a newer server that this version does not know is skipped.
    const frame = serverFrameSchema.safeParse(JSON.parse(data)).data;
    if (frame) {
      onFrame(frame);
    }
  };
  socket.onclose = ({ code }) => {
    clearTimeout(silenceTimer);
    onDisconnect(code);
  };

  return () => {
    clearTimeout(silenceTimer);
    socket.onclose = null;
    socket.onmessage = null;
    socket.close();
  };
}
