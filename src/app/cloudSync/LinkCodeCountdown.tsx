import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import { Button } from "@/src/components/Button";
import { Text } from "@/src/components/Text";
import { SECOND_MS } from "@/src/constants/time";
import { useServices } from "@/src/hooks/useServices";
import { formatLinkCode } from "@/src/lib/sync/linkCode";
import type { LinkCode } from "@/src/store/sync/manageGroup";

interface LinkCodeCountdownProps extends LinkCode {
  isRenewing: boolean;
  onRenew: () => void;
}

const TEXT_PROPS = { color: "onSecondaryContainer", isCentered: true } as const;

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function LinkCodeCountdown(props: LinkCodeCountdownProps): ReactNode {
  const { code, expiresAt, isRenewing, onRenew } = props;
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getTime());
  const remainingSeconds = Math.ceil((expiresAt - now) / SECOND_MS);

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.getTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock]);

  if (remainingSeconds <= 0) {
    return (
      <>
        <Text variant="bodyBold" {...TEXT_PROPS}>
          That code has expired
        </Text>
        <Button label="Get a new code" isBusy={isRenewing} onPress={onRenew} />
      </>
    );
  }
  return (
    <>
      <Text variant="bodyBold" {...TEXT_PROPS}>
        Enter this code on your other device
      </Text>
      <Text
        role="heading"
        aria-level={2}
        aria-label={`Code ${[...code].join(" ")}`}
        selectable
        variant="title"
        style={styles.code}
        {...TEXT_PROPS}
      >
        {formatLinkCode(code)}
      </Text>
      <Text variant="small" style={styles.countdown} {...TEXT_PROPS}>
        Works once, for another {formatCountdown(remainingSeconds)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 34, lineHeight: 42, letterSpacing: 2 },
  countdown: { fontVariant: ["tabular-nums"] },
});
