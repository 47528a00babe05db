import { findSyntaxErrorLines } from "../syntaxErrors";

describe("findSyntaxErrorLines", () => {
  it("accepts Swift with compiler directives", () => {
    const source = "func run() {\n#if DEBUG\n  start()\n#endif\n}\n";

    expect(findSyntaxErrorLines(source, "swift")).toEqual([]);
  });

  it("reports an unclosed call in Swift", () => {
    expect(findSyntaxErrorLines("func run() {\n  start(1\n}\n", "swift")).toEqual([2]);
  });

  it("reports an unclosed call in Kotlin", () => {
    expect(findSyntaxErrorLines("fun run() {\n  start(1\n}\n", "kotlin")).toEqual([2]);
  });
});
