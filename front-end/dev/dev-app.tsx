import { App } from '@/app';

import { useLaunchStore } from './dev-controls';
import { devServices } from './dev-services';
import { DevMenu } from './menu/dev-menu';

export function DevApp() {
  const launchCount = useLaunchStore((state) => state.launchCount);
  return (
    <>
      <App key={launchCount} services={devServices} />
      <DevMenu />
    </>
  );
}
