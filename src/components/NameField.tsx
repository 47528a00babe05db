import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

import { MAX_NAME_LENGTH } from "@/src/constants/limits";
import { getNameError, getNameLength } from "@/src/lib/records/name";

import { TextField, type TextFieldProps } from "./TextField";

interface NameFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A react-hook-form field for a cat's or a pattern's name, with its counter and its error. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  ...props
}: NameFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate: (input) => getNameError(input) ?? true } });
  const length = getNameLength(value);

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      counter={`${length}/${MAX_NAME_LENGTH}`}
      error={length > MAX_NAME_LENGTH ? getNameError(value) : fieldState.error?.message}
      {...props}
    />
  );
}
