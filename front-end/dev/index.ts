import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';
import { devControls } from './dev-controls';

Object.assign(globalThis, { devControls });

registerRootComponent(DevApp);
