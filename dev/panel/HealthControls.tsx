import { type ReactNode, useState } from "react";

import type { FakeHealthMode } from "@/dev/fakeHealth";

import { ControlGroup, type ControlsProps } from "./ControlGroup";

export function HealthControls({ services: { health } }: ControlsProps): ReactNode {
  const [mode, setMode] = useState(health.getMode);
  const writtenMinutes = health.writes.map(({ minutes }) => `${minutes} min`).join(", ");

  function changeMode(newMode: FakeHealthMode): void {
    health.setMode(newMode);
    setMode(newMode);
  }

  return (
    <ControlGroup
      title="Health"
      description={`Mode: ${mode}. Entries written: ${writtenMinutes || "none"}.`}
      actions={{
        "Health granted": () => changeMode("granted"),
        "Health denied": () => changeMode("denied"),
        "Health writes fail": () => changeMode("failing"),
        "No health store": () => changeMode("unavailable"),
      }}
    />
  );
}
