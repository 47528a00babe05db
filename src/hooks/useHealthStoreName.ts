import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useServices } from "./useServices";

/** The name of the device's health store, or `null` if it has none. */
export function useHealthStoreName(): string | null {
  const { health } = useServices();
  const [isAvailable, setIsAvailable] = useState(false);

  // Health Connect can be installed while the app is running.
  useFocusEffect(
    useCallback(() => {
      health.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
    }, [health]),
  );

  return isAvailable ? health.storeName : null;
}
