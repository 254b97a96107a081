import { StackActions, useNavigation } from '@react-navigation/native';

/** Returns openTab(tabName, params), which closes any screens above the tabs and shows that tab. */
export function useOpenTab() {
  const navigation = useNavigation();
  return (tabName, params) => navigation.dispatch(StackActions.popTo('Tabs', { screen: tabName, params }));
}
