export interface LiveUpdateHandlers {
  /** Called once when the subscription starts, then after each change on the server. */
  onChange(): void;
  onClose(): void;
}

/** Opens the WebSocket and returns the function that closes it. */
export function connectLiveUpdates(
  serverUrl: string,
  getAccessToken: () => string,
  { onChange, onClose }: LiveUpdateHandlers,
): () => void {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/sync/live`);
  socket.onopen = () => socket.send(JSON.stringify({ accessToken: getAccessToken() }));
  socket.onmessage = onChange;
  socket.onclose = onClose;
  // A close event follows every error.
  socket.onerror = () => undefined;
  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
