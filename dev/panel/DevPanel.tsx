import wrenchIcon from "@iconify-icons/mdi/wrench-outline";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { DevServices } from "@/dev/createDevServices";
import { Dialog } from "@/src/components/Dialog";
import { Icon } from "@/src/components/Icon";
import { Touchable } from "@/src/components/Touchable";
import { useColors } from "@/src/hooks/useColors";

import { BillingControls } from "./BillingControls";
import { CallControls } from "./CallControls";
import { ClockControls } from "./ClockControls";
import { HealthControls } from "./HealthControls";
import { HistoryControls } from "./HistoryControls";

/** A handle at the right edge of the screen that opens the controls of the fakes. */
export function DevPanel({ services }: { services: DevServices }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const backgroundColor = useColors().backdrop;
  const controlsProps = { services, closePanel: () => setIsOpen(false) };

  return (
    <>
      <Touchable label="Dev panel" onPress={() => setIsOpen(true)} style={styles.target}>
        <View style={[styles.handle, { backgroundColor }]}>
          <Icon icon={wrenchIcon} size={14} color="inverseOnSurface" />
        </View>
      </Touchable>
      {isOpen && (
        <Dialog
          title="Dev panel"
          confirm={{ label: "Close panel", onPress: controlsProps.closePanel }}
          dismissLabel={null}
          onDismiss={controlsProps.closePanel}
        >
          <CallControls {...controlsProps} />
          <ClockControls {...controlsProps} />
          <BillingControls {...controlsProps} />
          <HealthControls {...controlsProps} />
          <HistoryControls {...controlsProps} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: "absolute", top: "30%", right: 0, minWidth: 0 },
  handle: {
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: 2,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
  },
});
