import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Button, goBack, StateScreen, Wordmark } from '../components';
import { useFirstScreenPath } from './useFirstScreenPath';

export function NotFoundScreen(): ReactNode {
  const firstScreenPath = useFirstScreenPath();
  return (
    <StateScreen
      header={<Wordmark />}
      icon={Unlink}
      title={'That link\ndoesn’t work'}
      description="It may be incomplete, or meant for a newer version of the app."
      footer={<Button label="Continue" onPress={() => goBack(firstScreenPath)} />}
    />
  );
}
