import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { deviceServices } from '@/services/adapters';

registerRootComponent(() => <AppRoot services={deviceServices} />);
