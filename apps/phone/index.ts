import { registerRootComponent } from 'expo';

import { Root } from './src/platform/root';

registerRootComponent(Root);
