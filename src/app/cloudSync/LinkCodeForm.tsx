import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { Button } from "@/src/components/Button";
import { Screen } from "@/src/components/Screen";
import { Text } from "@/src/components/Text";
import { TextField } from "@/src/components/TextField";
import { getLinkCodeError } from "@/src/lib/sync/linkCode";

import { SyncIllustration } from "./SyncIllustration";

interface LinkCodeFormProps {
  isBusy: boolean;
  /** Why the last submitted code failed. */
  errorMessage: string | null;
  onEdit: () => void;
  onSubmit: (code: string) => void;
  onBack: () => void;
}

export function LinkCodeForm(props: LinkCodeFormProps): ReactNode {
  const { isBusy, errorMessage, onEdit, onSubmit, onBack } = props;
  const { control, handleSubmit } = useForm({ defaultValues: { code: "" } });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: "code",
    rules: { validate: (input) => getLinkCodeError(input) ?? true, onChange: onEdit },
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));

  return (
    <Screen title="Enter a code" onBack={onBack}>
      <Text color="onSurfaceVariant">
        On the device that has your cat, open Me, then Cloud sync, and choose “Link another device”.
      </Text>
      <TextField
        ref={ref}
        label="Link code"
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => submitCode()}
        error={fieldState.error?.message ?? errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        style={styles.input}
      />
      <Button label="Link this device" isBusy={isBusy} onPress={submitCode} />
      <View style={styles.explanation}>
        <SyncIllustration />
        <Text variant="small" color="onSurfaceVariant" isCentered>
          Linking turns on cloud sync, which copies your cat and breathing history to Purrtide’s
          server. Calls stay on each device.
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 24, letterSpacing: 2, textAlign: "center" },
  explanation: { alignSelf: "center", maxWidth: 330, gap: 16, marginTop: 24 },
});
