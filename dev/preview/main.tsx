import '@fontsource-variable/inter/opsz.css';
import { createRoot } from 'react-dom/client';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import App from '../../src/app/App';
import Panel from './Panel';
import './preview.css';
import { applySwitches, previewDependencies } from './previewDependencies';

const IPHONE_INSETS = { top: 54, bottom: 34, left: 0, right: 0 };

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (!element) throw new Error(`No element with id ${id}`);
  return element;
}

applySwitches();
const phone = getElement('phone');
createRoot(phone).render(
  <SafeAreaFrameContext
    value={{ x: 0, y: 0, width: phone.clientWidth, height: phone.clientHeight }}
  >
    <SafeAreaInsetsContext value={IPHONE_INSETS}>
      <App dependencies={previewDependencies} />
    </SafeAreaInsetsContext>
  </SafeAreaFrameContext>,
);
createRoot(getElement('panel')).render(<Panel />);
