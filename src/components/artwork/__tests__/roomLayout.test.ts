import * as fc from "fast-check";

import { getRoomLayout } from "../roomLayout";

const TOLERANCE = 0.001;

const containerSize = fc.record({
  width: fc.integer({ min: 200, max: 2560 }),
  height: fc.integer({ min: 160, max: 1600 }),
});
const wallHeight = fc.integer({ min: 0, max: 120 });

describe("getRoomLayout", () => {
  it("shows the centre 1250 pixels of the image on a phone", () => {
    const { image } = getRoomLayout({ width: 375, height: 420 }, 0);

    expect(image).toEqual({ left: -52.5, top: 0, width: 480, height: 420 });
  });

  it("extends the wall above the image in a tall container", () => {
    const layout = getRoomLayout({ width: 500, height: 1000 }, 0);

    expect(layout.wallExtensionHeight).toBe(300);
  });

  it("covers the furniture behind the text in a short container", () => {
    const layout = getRoomLayout({ width: 800, height: 300 }, 100);

    expect(layout.wallExtensionHeight).toBe(100);
  });

  it("covers the width of any container", () => {
    fc.assert(
      fc.property(containerSize, wallHeight, (size, height) => {
        expect(getRoomLayout(size, height).image.left).toBeLessThanOrEqual(TOLERANCE);
      }),
    );
  });

  it("keeps the cat between the text and a sheet in any container", () => {
    fc.assert(
      fc.property(containerSize, wallHeight, (size, height) => {
        const { cat } = getRoomLayout(size, height);

        expect(cat.top).toBeGreaterThanOrEqual(height - TOLERANCE);
        expect(cat.top + cat.height).toBeLessThanOrEqual(size.height - 28);
      }),
    );
  });
});
