import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** It has a ground of its own, so a press dims it rather than tinting it. */
  filled?: boolean;
}

/** Whatever can be pressed, and shows that it is. */
export function Touch({ style, filled, disabled, ...props }: TouchProps) {
  const { pressed: tint } = useColors();
  const whenPressed = filled ? { opacity: 0.8 } : { backgroundColor: tint };
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({ pressed }) => [style, pressed && whenPressed, disabled && { opacity: 0.4 }]}
    />
  );
}
