import { runInNewContext } from "node:vm";

import * as views from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { jsx, jsxs } from "react/jsx-runtime";

/**
 * Evaluates a layout as the widget extension does: from the string that the "widget" directive
 * compiles it to, with only @expo/ui and JSX in scope. A reference to anything else throws.
 */
export function evaluateLayout<Layout>(compiledLayout: Layout): Layout {
  const scope = { ...views, ...modifiers, _jsx: jsx, _jsxs: jsxs };
  return runInNewContext(`(${String(compiledLayout)})`, scope);
}

interface RenderedNode {
  props: Record<string, unknown>;
  children: RenderedNode[] | null;
}

/** Returns each value of the prop `name` in a rendered tree, in document order. */
export function collectProp(tree: RenderedNode, name: string): unknown[] {
  const descendantValues = (tree.children ?? []).flatMap((child) => collectProp(child, name));
  return tree.props[name] === undefined
    ? descendantValues
    : [tree.props[name], ...descendantValues];
}
