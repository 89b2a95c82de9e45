import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { colors } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or the text beside it carries the meaning. */
export function Icon({ name, size = 22, color = colors.primary }: Props) {
  return <MaterialDesignIcons name={name} size={size} color={color} aria-hidden />;
}
