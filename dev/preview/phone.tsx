/** The preview's entry point: the phone's `App` with stand-ins for its adapters. */
import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createPreviewAdapters } from '../standIns';
import { applyTextScale } from './textScale';

const INSETS = { top: 44, bottom: 20, left: 0, right: 0 };
const frame = { x: 0, y: 0, width: innerWidth, height: innerHeight };

applyTextScale();
createRoot(document.getElementById('root') as HTMLElement).render(
  <SafeAreaFrameContext value={frame}>
    <SafeAreaInsetsContext value={INSETS}>
      <App adapters={createPreviewAdapters()} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>,
);
