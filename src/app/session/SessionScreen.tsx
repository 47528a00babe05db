import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";

import { DarkTheme } from "@/src/components/DarkTheme";
import { useAppSelector } from "@/src/hooks/store";

import { SeaSession } from "./sea/SeaSession";
import { WindDownSession } from "./windDown/WindDownSession";

export default function SessionScreen(): ReactNode {
  const storedSession = useAppSelector((state) => state.activeSession);
  // The last session stays on screen while the route fades out.
  const [session, setSession] = useState(storedSession);
  if (storedSession && storedSession !== session) setSession(storedSession);
  if (!session) return null;

  const isWindDown = session.kind === "windDown";
  const SessionView = isWindDown ? WindDownSession : SeaSession;
  return (
    <DarkTheme>
      {isWindDown && <StatusBar hidden animated />}
      <SessionView key={session.id} session={session} />
    </DarkTheme>
  );
}
