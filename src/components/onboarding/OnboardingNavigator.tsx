import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSettings } from '../../hooks/useSettings';
import { AccessStep } from './components/AccessStep';
import { LanguageStep } from './components/LanguageStep';
import { ShopNameStep } from './components/ShopNameStep';
import { SmsStep } from './components/SmsStep';
import type { OnboardingParamList } from './hooks/useOnboardingStep';

const Stack = createNativeStackNavigator<OnboardingParamList>();
const SCREEN_OPTIONS = { headerShown: false };

interface OnboardingNavigatorProps {
  onSkipAccess(): void;
}

/** A stack of its own, so that Android's back button returns to the previous step. */
export function OnboardingNavigator({
  onSkipAccess,
}: OnboardingNavigatorProps) {
  const { shopName } = useSettings();
  // Held here, so that going back a step keeps the typed name.
  const [shopNameInput, setShopNameInput] = useState(shopName);
  return (
    <NavigationContainer theme={DarkTheme}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Language" component={LanguageStep} />
        <Stack.Screen name="ShopName">
          {() => (
            <ShopNameStep input={shopNameInput} onChange={setShopNameInput} />
          )}
        </Stack.Screen>
        <Stack.Screen name="Access">
          {() => <AccessStep onSkip={onSkipAccess} />}
        </Stack.Screen>
        <Stack.Screen name="Sms" component={SmsStep} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
