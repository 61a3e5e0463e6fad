import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createContext } from 'react';
import { routes } from './routes';
import type { Services } from './services';

const ServicesContext = createContext<Services | null>(null);

export function start(services: Services) {
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
