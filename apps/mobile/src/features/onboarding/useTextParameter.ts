import { useLocalSearchParams } from 'expo-router';

/** Returns the route parameter `name`, or an empty string when a link omits or repeats it. */
export function useTextParameter(name: string): string {
  const value = useLocalSearchParams()[name];
  return typeof value === 'string' ? value : '';
}
