import { AppProviders } from './AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import type { DeviceServices } from './services';

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps) {
  return (
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>
  );
}
