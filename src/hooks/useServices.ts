import { useMemo } from "react";

import type { Services } from "@/src/services/services";

import { useAppDispatch } from "./store";

/** For reads and effects that involve no state, such as `device.kind`. Rules belong in thunks. */
export function useServices(): Services {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, { services }) => services), [dispatch]);
}
