import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../constants/theme';
import type { Routes } from '../types/navigation';

export const Stack = createNativeStackNavigator<Routes>();

/** Each screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
