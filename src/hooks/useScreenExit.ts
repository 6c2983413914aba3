import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

import type { RootStackParamList } from '../navigation/routes';

/**
 * Leaves the calling screen after a request. By then the user may be on another screen, which
 * `navigation.goBack` and `navigation.replace` would remove instead.
 */
export const useScreenExit = () => {
  const navigation = useNavigation();
  const route = useRoute();

  // With a `target`, the stack applies an action to the calling route instead of the top one.
  const dispatchToOwnRoute = (action: NavigationAction) => {
    const stack = navigation.getState();
    if (stack?.routes.some(({ key }) => key === route.key)) {
      navigation.dispatch({ ...action, target: stack.key });
    }
  };

  return {
    closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
    replaceScreen: <Name extends keyof RootStackParamList>(
      name: Name,
      params: RootStackParamList[Name],
    ) => dispatchToOwnRoute(StackActions.replace(name, params)),
  };
};
