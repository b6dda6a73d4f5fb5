import fc from "fast-check";

import {
  createLineReader,
  decodeDatagram,
} from "../../../src/services/lanLink/framing";

const readText = (text) => createLineReader()(Buffer.from(text));
const createJsonString = (byteCount) => `"${"x".repeat(byteCount - 2)}"`;

beforeEach(() => jest.useFakeTimers());

describe("createLineReader", () => {
  it("reads the same messages wherever the bytes are split", () => {
    const bytes = Buffer.from('{"name":"李明"}\n{"type":"ping"}\n');
    for (let index = 0; index <= bytes.length; index += 1) {
      const readChunk = createLineReader();
      expect([
        ...readChunk(bytes.subarray(0, index)).messages,
        ...readChunk(bytes.subarray(index)).messages,
      ]).toEqual([{ name: "李明" }, { type: "ping" }]);
    }
  });

  it("accepts a line of exactly 1,024 bytes", () => {
    expect(readText(`${createJsonString(1024)}\n`).messages).toHaveLength(1);
  });

  it("rejects a line of 1,025 bytes", () => {
    expect(readText(`${createJsonString(1025)}\n`)).toEqual({
      messages: [],
      isViolation: true,
    });
  });

  it("rejects an unterminated line as soon as it passes the limit", () => {
    const readChunk = createLineReader();
    expect(readChunk(Buffer.alloc(1024, "x")).isViolation).toBe(false);
    expect(readChunk(Buffer.from("x")).isViolation).toBe(true);
  });

  it("stops at a malformed line and keeps the lines before it", () => {
    expect(readText('{"type":"ping"}\n{oops\n{"type":"pong"}\n')).toEqual({
      messages: [{ type: "ping" }],
      isViolation: true,
    });
  });

  it("allows 20 more messages in the next second", () => {
    const readChunk = createLineReader();
    const burst = Buffer.from("{}\n".repeat(20));
    readChunk(burst);
    jest.advanceTimersByTime(1000);
    expect(readChunk(burst).isViolation).toBe(false);
  });

  it("reads arbitrary bytes without throwing or passing the rate limit", () => {
    const fragment = fc.oneof(
      fc.uint8Array({ maxLength: 8 }),
      fc.constant(Buffer.from("1\n".repeat(9)))
    );
    fc.assert(
      fc.property(fc.array(fragment), (fragments) => {
        const { messages } = createLineReader()(Buffer.concat(fragments));
        expect(messages.length).toBeLessThanOrEqual(20);
      })
    );
  });
});

describe("decodeDatagram", () => {
  it("accepts 512 bytes", () => {
    expect(decodeDatagram(Buffer.from(createJsonString(512)))).toHaveLength(
      510
    );
  });

  it.each([
    ["513 bytes", createJsonString(513)],
    ["malformed JSON", "{oops"],
  ])("ignores %s", (_, text) => {
    expect(decodeDatagram(Buffer.from(text))).toBeUndefined();
  });
});
