import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useT } from '../libs/i18n';
import { palettes, useScheme } from '../libs/theme';
import { ReportHost } from '../screens/Safety/ReportHost';
import { navigationRef } from '../services/navigation.service';
import { useCrashReports } from '../services/signed-in/useCrashReports';
import { useGroupAccess } from '../services/signed-in/useGroupAccess';
import { useOutbox } from '../services/signed-in/useOutbox';
import { usePush } from '../services/signed-in/usePush';
import { useSocket } from '../services/signed-in/useSocket';
import { lazyScreen } from './lazyScreen';
import { linking } from './linking';
import { featureRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import type { RootParams } from './types';

const Stack = createNativeStackNavigator<RootParams>();

const screens = Object.entries(featureRoutes).map(([name, route]) => (
  <Stack.Screen key={name} name={name as keyof RootParams} component={lazyScreen(route.load)} />
));

function WhileSignedIn(): null {
  useOutbox();
  useSocket();
  usePush();
  useCrashReports();
  useGroupAccess();
  return null;
}

export default function AppNavigator(): ReactElement {
  const t = useT();
  const scheme = useScheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
  }, [scheme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <WhileSignedIn />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens}
      </Stack.Navigator>
      <ReportHost />
    </NavigationContainer>
  );
}
