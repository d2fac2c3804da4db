import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that calls onSubmit only while the route is focused. When onSubmit
 * navigates, a second press has no effect; when it fails and stays, it can be retried.
 */
export function useSubmitHandler<Args extends unknown[]>(
  onSubmit: (...args: Args) => void,
): (...args: Args) => void {
  const navigation = useNavigation();
  return (...args) => {
    if (navigation.isFocused()) onSubmit(...args);
  };
}

/** Returns a function that closes the current route, and never the route below it. */
export function useCloseRoute(): () => void {
  const navigation = useNavigation();
  return useSubmitHandler(() => navigation.goBack());
}
