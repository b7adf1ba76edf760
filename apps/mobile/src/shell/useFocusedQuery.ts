import { dequal } from 'dequal';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useMemberData, useMemberQuery } from '../data/hooks';
import type { MemberData } from '../data/MemberData';

function skipRead(): null {
  return null;
}

/**
 * `useMemberQuery` for a tab, which stays mounted while it is hidden: `readValue` runs again only while the screen is
 * focused. The result keeps its identity until its content changes, so that a chart is not laid out again.
 */
export function useFocusedQuery<Value extends object>(readValue: (member: MemberData) => Value): Value {
  const member = useMemberData();
  const latestValue = useMemberQuery<Value | null>(useIsFocused() ? readValue : skipRead);
  const [value, setValue] = useState(() => latestValue ?? readValue(member));
  if (latestValue && !dequal(latestValue, value)) setValue(latestValue);
  return value;
}
