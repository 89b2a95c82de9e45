import { Screen, ScrollContent } from '../../components/Screen';
import { GreetingHeader } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { useWorkspace } from '../../context/SessionContext';

export function LoadingScreen() {
  const { user } = useWorkspace();
  return (
    <Screen header={<GreetingHeader title={user.name} />}>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}
