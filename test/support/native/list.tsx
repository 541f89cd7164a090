// A virtualised list draws nothing until it has been laid out, and Jest lays nothing out.
import { View } from 'react-native';

export function LegendList({ data, renderItem }) {
  return data.map((item) => <View key={item}>{renderItem({ item })}</View>);
}
