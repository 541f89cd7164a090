import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from './theme';

/** A cloth cover with a spine and a label. */
export function Cover({ color, width = 48 }: { color: string; width?: number }) {
  const edge = useTheme().dark && styles.edge;
  return (
    <View style={[styles.cover, { width, height: width * 1.42, backgroundColor: color }, edge]}>
      <View style={styles.spine} />
      <View style={styles.label} />
    </View>
  );
}

/** A bookmark's small ribbon. */
export function Ribbon({ color, faint }: { color: string; faint?: boolean }) {
  const stroke = useTheme().dark ? 'rgba(255, 255, 255, 0.35)' : 'none';
  return (
    <View aria-hidden>
      <Svg width={11} height={16} opacity={faint ? 0.5 : 1}>
        <Path d="M.5.5h10v15l-5-4-5 4z" fill={color} stroke={stroke} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    borderRadius: 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
    overflow: 'hidden',
    boxShadow: '0 1px 3px rgba(0, 0, 0, 0.22)',
  },
  edge: { boxShadow: '0 0 0 1px rgba(255, 255, 255, 0.2)' },
  spine: {
    width: '14%',
    height: '100%',
    backgroundColor: 'rgba(0, 0, 0, 0.18)',
    borderRightWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.22)',
  },
  label: {
    position: 'absolute',
    top: '22%',
    left: '29%',
    right: '15%',
    height: '16%',
    borderWidth: 1,
    borderRadius: 1,
    borderColor: 'rgba(255, 255, 255, 0.65)',
  },
});
