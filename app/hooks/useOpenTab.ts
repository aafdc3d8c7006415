import { NavigationContainerRefContext, StackActions, type NavigatorScreenParams } from '@react-navigation/native';
import { useContext } from 'react';
import type { TabRoutes } from '../navigation/routes';

/** Goes to a tab from a screen above the tabs. */
export function useOpenTab(): (tab: NavigatorScreenParams<TabRoutes>) => void {
  const root = useContext(NavigationContainerRefContext)!;
  return tab => {
    // Done in one step, this would replace the tab beneath in a browser's history, and Back would leave the app.
    root.dispatch(StackActions.popTo('Tabs'));
    setTimeout(() => root.navigate('Tabs', tab));
  };
}
