const TICK_INTERVAL_MS = 1000;
const MAX_MISSED_HEARTBEAT_COUNT = 2;

/** Counts `remainingS` down in `store`, and sends the heartbeats by which the server meters `call`. */
export function startCallMeter({ call, client, store, onTimeUp, onConnectionLost }) {
  let missedHeartbeatCount = 0;
  let isStopped = false;

  // The server counts whole seconds at its own phase, so the lower value keeps the timer monotonic.
  function reduceRemainingTime(candidateS) {
    const remainingS = Math.min(candidateS, store.getState().remainingS);
    store.updateState({ remainingS });
    if (remainingS === 0) onTimeUp();
  }

  async function sendHeartbeat() {
    const { data: meter } = await client.sendHeartbeat(call.id);
    if (isStopped) return;
    missedHeartbeatCount = meter ? 0 : missedHeartbeatCount + 1;
    if (missedHeartbeatCount === MAX_MISSED_HEARTBEAT_COUNT) {
      onConnectionLost();
    } else if (meter?.state === 'ended') {
      onTimeUp();
    } else if (meter) {
      reduceRemainingTime(meter.remainingS);
    }
  }

  store.updateState({ remainingS: call.remainingS });
  sendHeartbeat();
  const intervals = [
    setInterval(() => reduceRemainingTime(store.getState().remainingS - 1), TICK_INTERVAL_MS),
    setInterval(sendHeartbeat, call.heartbeatIntervalS * 1000),
  ];

  return {
    stop() {
      isStopped = true;
      intervals.forEach(interval => clearInterval(interval));
    },
  };
}
