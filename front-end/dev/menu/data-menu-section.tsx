import { Section } from '@/components/base/section';
import { devControls } from '@/dev/dev-controls';

import { MenuActions } from './menu-controls';

export function DataMenuSection({ onClose }: { onClose(): void }) {
  return (
    <Section title="Data">
      <MenuActions
        actions={{
          'Load six weeks': () => devControls.loadDemoHistory(42).then(onClose),
          'Load ten years': () => devControls.loadDemoHistory(3650).then(onClose),
          'Reset app': () => devControls.resetApp().then(onClose),
        }}
      />
    </Section>
  );
}
