import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Text } from './Text';
import { space, TARGET, TYPE, useColors } from './theme';

interface Props extends Omit<TextInputProps, 'value'> {
  label: string;
  error?: string | null;
}

/** It takes no `value`: writing into a field during IME composition would double the text. */
export function TextField({ label, error, ...props }: Props) {
  const colors = useColors();
  const look = {
    color: colors.ink,
    backgroundColor: colors.desk,
    borderColor: error ? colors.ribbon : colors.line,
  };
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoComplete="off"
        submitBehavior="submit"
        {...props}
        style={[styles.input, look]}
      />
      {error ? (
        <Text role="alert" variant="caption" tone="ribbon">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TARGET,
    paddingHorizontal: space.m,
    borderRadius: 12,
    borderWidth: 1,
    fontSize: TYPE.body.size,
  },
});
