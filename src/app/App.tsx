import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { pageStyles } from '../components/common/pageStyles';
import type { Dependencies } from '../services/Dependencies';
import LocalizationProvider from '../store/LocalizationProvider';
import CrashBoundary from './CrashBoundary';
import ServicesLoader from './ServicesLoader';

type Props = { dependencies: Dependencies };

/** The root component. Its entry point supplies `dependencies` and the safe-area context. */
export default function App({ dependencies }: Props) {
  return (
    <GestureHandlerRootView style={pageStyles.page}>
      <StatusBar barStyle="light-content" />
      {/* The device's language serves until, or unless, the stored preference loads. */}
      <LocalizationProvider device={dependencies.device}>
        <CrashBoundary crashReporter={dependencies.crashReporter}>
          <ServicesLoader dependencies={dependencies} />
        </CrashBoundary>
      </LocalizationProvider>
    </GestureHandlerRootView>
  );
}
