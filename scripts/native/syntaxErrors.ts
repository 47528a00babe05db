import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

/** The grammar rejects compiler directives in some valid positions, so all branches are kept. */
const SWIFT_DIRECTIVE = /^[ \t]*#(if|else|elseif|endif)\b.*$/gm;

function collectErrorLines(node: SgNode): number[] {
  const { start, end } = node.range();
  // The parser recovers from a missing token by inserting a node of zero width.
  if (node.kind() === "ERROR" || start.index === end.index) {
    return [start.line + 1];
  }
  return node.children().flatMap(collectErrorLines);
}

/** Returns the 1-based line numbers at which `source` has a syntax error. Types are not checked. */
export function findSyntaxErrorLines(source: string, language: "swift" | "kotlin"): number[] {
  const text = language === "swift" ? source.replace(SWIFT_DIRECTIVE, "") : source;
  return collectErrorLines(parse(language, text).root());
}
