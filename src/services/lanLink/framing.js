import { Buffer } from "buffer";

import { createRateLimiter } from "./rateLimiter";

const MAX_LINE_BYTES = 1024;
const MAX_DATAGRAM_BYTES = 512;
const MAX_MESSAGES_PER_SECOND = 20;
const LINE_FEED = 0x0a;

/** Returns undefined for malformed input, a value that JSON cannot encode. */
const parseJson = (bytes) => {
  try {
    return JSON.parse(bytes.toString("utf8"));
  } catch {
    return undefined;
  }
};

export const encodeDatagram = (value) => Buffer.from(JSON.stringify(value));

/** Returns the JSON value in `bytes`, or undefined if it is oversized or malformed. */
export const decodeDatagram = (bytes) =>
  bytes.length <= MAX_DATAGRAM_BYTES ? parseJson(bytes) : undefined;

export const encodeLine = (message) =>
  Buffer.from(`${JSON.stringify(message)}\n`);

/**
 * Returns `readChunk(chunk)`, which gives `{ messages, isViolation }`: the JSON
 * values of the lines that `chunk` completes, and whether the stream then broke
 * a limit. Bytes are split before decoding, as a chunk can end inside a character.
 */
export const createLineReader = () => {
  const tryAcquire = createRateLimiter({
    maxPerSecond: MAX_MESSAGES_PER_SECOND,
  });
  let lineBytes = Buffer.alloc(0);

  return (chunk) => {
    const messages = [];
    let offset = 0;
    while (offset < chunk.length) {
      const lineFeedIndex = chunk.indexOf(LINE_FEED, offset);
      const endIndex = lineFeedIndex === -1 ? chunk.length : lineFeedIndex;
      if (lineBytes.length + endIndex - offset > MAX_LINE_BYTES) {
        return { messages, isViolation: true };
      }
      lineBytes = Buffer.concat([lineBytes, chunk.subarray(offset, endIndex)]);
      if (lineFeedIndex !== -1) {
        const message = parseJson(lineBytes);
        if (message === undefined || !tryAcquire()) {
          return { messages, isViolation: true };
        }
        messages.push(message);
        lineBytes = Buffer.alloc(0);
      }
      offset = endIndex + 1;
    }
    return { messages, isViolation: false };
  };
};
