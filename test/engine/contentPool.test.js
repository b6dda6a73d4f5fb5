import fc from "fast-check";

import { getPoolItem } from "../../src/engine/contentPool";

const POOL = ["a", "b", "c", "d", "e", "f"];

test("each pass over the pool gives every item once", () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(5), (seed, passIndex) => {
      const items = POOL.map((_, offset) =>
        getPoolItem(POOL, { seed, index: passIndex * POOL.length + offset })
      );
      expect(items.sort()).toEqual(POOL);
    })
  );
});
