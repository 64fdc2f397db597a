// The stack navigator, typed with the app's routes.
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import type { StackRoutes } from '../constants/routes';
import type { Entry } from '../core/models';
import type { HighlightTerm } from '../core/text/highlight';

export function useAppNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}

/** Leaves a screen whose subject was deleted, as soon as it is the top screen. */
export function useCloseWhenDeleted(isDeleted: boolean): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (!isDeleted) return;
    if (navigation.isFocused()) navigation.goBack();
    else return navigation.addListener('focus', () => navigation.goBack());
  }, [isDeleted, navigation]);
}

/** Returns a function that opens an entry's detail screen, where `terms` are highlighted. */
export function useOpenEntry(): (entry: Entry, terms?: readonly HighlightTerm[]) => void {
  const navigation = useAppNavigation();
  return ({ type, id }, terms) => {
    Keyboard.dismiss();
    if (type === 'bundle') navigation.navigate('Bundle', { bundleId: id });
    else navigation.navigate('Item', { itemId: id, terms });
  };
}
