import { type ComponentType, type ReactNode, use } from "react";

interface LazyScreen<Props> {
  (props: Props): ReactNode;
  preload(): Promise<unknown>;
}

/** Like `React.lazy`, except that a preloaded screen renders at once, without a blank frame. */
export function createLazyScreen<Props extends object>(
  importScreen: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let loadedScreen: ComponentType<Props> | undefined;
  let loading: Promise<ComponentType<Props>> | undefined;

  function preload(): Promise<ComponentType<Props>> {
    loading ??= importScreen().then((module) => (loadedScreen = module.default));
    return loading;
  }

  function Screen(props: Props): ReactNode {
    const LoadedScreen = loadedScreen ?? use(preload());
    return <LoadedScreen {...props} />;
  }

  return Object.assign(Screen, { preload });
}
