import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../components/IconButton';
import { Screen, ScrollContent } from '../../components/Screen';
import { GreetingHeader } from '../../components/ScreenHeader';
import { useProfile } from '../../hooks/useRecords';
import { BelowTargetSection } from '../adherence/BelowTargetSection';
import { PaymentsDueSection } from '../finance/PaymentsDueSection';

// PLACEHOLDER
export function HomeScreen() {
  const navigation = useNavigation();
  const actions = (
    <>
      <IconButton
        icon="food-apple-outline"
        label="Foods"
        onPress={() => navigation.navigate('Foods')}
      />
      <IconButton
        icon="cog-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen header={<GreetingHeader title={useProfile().name} actions={actions} />}>
      <ScrollContent>
        <PaymentsDueSection />
        <BelowTargetSection />
      </ScrollContent>
    </Screen>
  );
}
