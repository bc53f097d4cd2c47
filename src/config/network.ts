/** Raise it whenever a message, a rule of the game or a figure changes. */
export const PROTOCOL_VERSION = 1;

/** Announced as `_piecewise._tcp`, which Info.plist must list. */
export const SERVICE_TYPE = 'piecewise';

/** A host takes the first that is free. A room code holds its index. */
export const ROOM_PORTS: readonly number[] = [27461, 27462, 27463, 27464];

/** Both ends send one, so a child who thinks for a minute is not lost. */
export const HEARTBEAT_MS = 3_000;

/** Two missed heartbeats. A new connection recovers sooner than a stalled one. */
export const STALLED_MS = 7_000;

/** After this silence a guest is marked disconnected, and plays on alone. */
export const LOST_MS = 15_000;

/** Whole seconds, because iOS drops the rest. */
export const CONNECT_TIMEOUT_MS = 4_000;

/** Between tries to reach a host, or to listen again. */
export const RETRY_MS = 1_000;

/** Changes this close together go out as one, so a burst floods nobody. */
export const BROADCAST_MS = 30;

/** Over twice the largest state that six players can make. */
export const MAX_FRAME_BYTES = 128 * 1024;

/** How many moves a guest sends ahead of the host's acknowledgement. */
export const MAX_MOVES_IN_FLIGHT = 4;

/** Above the 400 that a guest catching up can send: four per broadcast. */
export const MAX_FRAMES_PER_HEARTBEAT = 500;

/** Connections yet to ask for a seat: a whole class may tap at once. */
export const MAX_STRANGERS = 40;

/** Wi-Fi with no internet comes and goes without any event from the system. */
export const WIFI_POLL_MS = 3_000;

/** How long Join looks before it suggests the room code. */
export const SEARCH_PATIENCE_MS = 5_000;
