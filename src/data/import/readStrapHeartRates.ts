import type { ActivitySample } from './activity';

/** A FIT `hr` message. The parser reads the byte 0xFF as null. */
export interface HrMessage {
  timestamp?: Date;
  fractional_timestamp?: number;
  filtered_bpm?: (number | null)[];
  /** The strap's clock at each beat, in seconds. */
  event_timestamp?: (number | null)[];
  /** The low 12 bits of the strap's clock at each beat, in ticks, packed little-endian. */
  event_timestamp12?: (number | null)[];
}

const TICKS_PER_SEC = 1024;
const TICK_MODULUS = 2 ** 12;

function readPackedTicks(bytes: readonly (number | null)[], index: number): number {
  const offset = Math.floor(index * 1.5);
  const word = (bytes[offset] ?? 0xff) + (bytes[offset + 1] ?? 0xff) * 256;
  return index % 2 === 0 ? word % TICK_MODULUS : Math.floor(word / 16);
}

/**
 * Converts the beats that a Garmin chest strap stored while it was out of the watch's range. The
 * watch appends them to its file. A message with a `timestamp` relates the strap's clock to UTC.
 */
export function readStrapHeartRates(messages: readonly HrMessage[]): ActivitySample[] {
  const samples: ActivitySample[] = [];
  let clockOffsetMs: number | null = null;
  let ticks = 0;
  for (const message of messages) {
    const { timestamp, event_timestamp: clockSec, event_timestamp12: packedTicks } = message;
    if (timestamp && typeof clockSec?.[0] === 'number') {
      const fractionSec = message.fractional_timestamp ?? 0;
      clockOffsetMs = timestamp.getTime() + (fractionSec - clockSec[0]) * 1000;
    }
    if (clockOffsetMs === null) continue;
    for (const [index, bpm] of (message.filtered_bpm ?? []).entries()) {
      const beatSec = clockSec?.[index];
      if (typeof beatSec === 'number') {
        ticks = Math.round(beatSec * TICKS_PER_SEC);
      } else if (packedTicks) {
        const change = readPackedTicks(packedTicks, index) - (ticks % TICK_MODULUS);
        ticks += (change + TICK_MODULUS) % TICK_MODULUS;
      } else {
        continue;
      }
      if (!bpm) continue;
      const timeMs = clockOffsetMs + (ticks * 1000) / TICKS_PER_SEC;
      samples.push({
        timeMs,
        lat: null,
        lon: null,
        speedMs: null,
        courseDeg: null,
        hAccM: null,
        bpm,
      });
    }
  }
  return samples;
}
