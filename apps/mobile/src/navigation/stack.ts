import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from './types';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own `TopBar`. */
export const SCREEN_OPTIONS = { headerShown: false };
